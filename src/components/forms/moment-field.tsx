import { fill, Row } from '../layout/stacks';
import { Text } from '../text';
import { MomentInput, type MomentInputProps } from './moment-input';

/** A date or time picker with its label beside it. */
export const MomentField = (props: MomentInputProps) => (
    <Row>
        <Text style={fill}>{props.label}</Text>
        <MomentInput {...props} />
    </Row>
);
