import * as z from 'zod/mini';

import { FormField } from '@/components/forms/form-field';
import { FormScreen } from '@/components/forms/form-screen';
import { FormValue } from '@/components/forms/form-value';
import { MomentField } from '@/components/forms/moment-field';
import { fieldText, nameField } from '@/components/forms/rules';
import { useScreenForm } from '@/components/forms/use-screen-form';
import { Row } from '@/components/layout/stacks';
import { Caption } from '@/components/text';
import { NUTRIENTS, type Food } from '@/domain/health';
import { chunksOf } from '@/domain/lists';
import { t } from '@/locale';
import { deleteFood, readFood, saveFood } from '@/records/health/food';

import { EntryFormRoute, type EntryFormProps } from './entry-form';
import { nutrientField, nutrientLabel } from './nutrient-field';

const schema = z.object({
    date: z.string(),
    name: nameField,
    kcal: nutrientField('kcal'),
    proteinG: nutrientField('proteinG'),
    fatG: nutrientField('fatG'),
    carbsG: nutrientField('carbsG'),
});

function FoodForm({ entry, date, deletion, onSave }: EntryFormProps<Food>) {
    const form = useScreenForm({
        schema,
        defaultValues: {
            date,
            name: entry?.name ?? '',
            ...Object.fromEntries(
                NUTRIENTS.map((nutrient) => [nutrient, fieldText(entry?.[nutrient])]),
            ),
        },
        onSave,
    });
    const { control } = form;
    return (
        <FormScreen
            title={t(entry ? 'health:food.edit' : 'health:food.add')}
            form={form}
            deletion={deletion}
        >
            <FormField
                control={control}
                name="name"
                label={t('health:food.name')}
                placeholder={t('health:food.nameHint')}
                autoFocus={!entry}
            />
            {chunksOf(NUTRIENTS, 2).map((pair) => (
                <Row key={pair.join()}>
                    {pair.map((nutrient) => (
                        <FormField
                            key={nutrient}
                            fills
                            control={control}
                            name={nutrient}
                            label={nutrientLabel(nutrient)}
                            inputMode={nutrient === 'kcal' ? 'numeric' : 'decimal'}
                        />
                    ))}
                </Row>
            ))}
            <Caption>{t('health:food.help')}</Caption>
            <FormValue control={control} name="date">
                {(field) => <MomentField {...field} mode="date" label={t('date')} />}
            </FormValue>
        </FormScreen>
    );
}

export const FoodFormScreen = () => (
    <EntryFormRoute read={readFood} save={saveFood} remove={deleteFood} Form={FoodForm} />
);
