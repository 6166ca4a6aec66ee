import { Card, Section } from '@/components/layout/card';
import { ListRow } from '@/components/layout/list-row';
import { Screen } from '@/components/layout/screen';
import { templatesFor } from '@/content/templates';
import type { Template } from '@/content/templates/template';
import { groupBy } from '@/domain/lists';
import { goBack } from '@/hooks/go-back';
import { useAction } from '@/hooks/use-action';
import { t } from '@/locale';
import { useSettings } from '@/stores/settings';

import { useCreateProgram } from './use-create-program';

export function TemplatesScreen() {
    const poolUnit = useSettings((settings) => settings.poolUnit);
    const createProgram = useCreateProgram();
    const [choose] = useAction(async (template: Template) => {
        await createProgram({ ...template, source: 'template' });
        goBack();
    });

    return (
        <Screen title={t('programs:templates.title')}>
            {[...groupBy(templatesFor(poolUnit), ({ kind }) => kind)].map(([kind, templates]) => (
                <Section key={kind} title={t(`programs:templates.${kind}`)}>
                    <Card>
                        {templates.map((template) => (
                            <ListRow
                                key={template.name}
                                label={template.name}
                                detail={template.summary}
                                onPress={() => choose(template)}
                            />
                        ))}
                    </Card>
                </Section>
            ))}
        </Screen>
    );
}
