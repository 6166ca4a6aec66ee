import { useLocalSearchParams } from 'expo-router';
import * as z from 'zod/mini';

import { ChipChoice } from '@/components/buttons/chips';
import { FormField } from '@/components/forms/form-field';
import { FormScreen } from '@/components/forms/form-screen';
import { FormValue } from '@/components/forms/form-value';
import { nameField, optionalField } from '@/components/forms/rules';
import { useScreenForm } from '@/components/forms/use-screen-form';
import { Loaded } from '@/components/layout/states';
import { newId } from '@/device/id';
import { readWeight } from '@/domain/typing/numbers';
import { weightText } from '@/domain/workout/fields';
import type { EquipmentProfile } from '@/domain/workout/model';
import { useDiary, useReadOnce, useWrite } from '@/hooks/use-diary';
import { t } from '@/locale';
import { countAffectedSets, deleteProfile, listProfiles, saveProfile } from '@/records/equipment';
import { ask } from '@/stores/overlays';
import { useSettings } from '@/stores/settings';

const IMPLEMENT_COUNTS = [1, 2] as const;

const askToRecompute = (count: number) =>
    ask({
        title: t('settings:equipment.recompute.title'),
        message: t('settings:equipment.recompute.message', { count }),
        choices: [
            { label: t('settings:equipment.recompute.confirm', { count }), value: true },
            { label: t('settings:equipment.recompute.decline'), value: false, kind: 'secondary' },
        ],
    });

function EquipmentForm({ old }: { old: EquipmentProfile | null }) {
    const settings = useSettings();
    const unit = settings.weightUnit;
    const diary = useDiary();
    const write = useWrite();
    const texts = {
        implementKg: weightText(old?.implementKg ?? null, settings),
        barKg: weightText(old?.barKg ?? null, settings),
    };
    // An untouched field keeps its exact weight, which the other unit shows only rounded.
    const weight = (name: keyof typeof texts) =>
        optionalField((text) =>
            old && text === texts[name] ? { ok: true, value: old[name] } : readWeight(text, unit),
        );

    const form = useScreenForm({
        schema: z.object({
            name: nameField,
            implements: z.literal(IMPLEMENT_COUNTS),
            implementKg: weight('implementKg'),
            barKg: weight('barKg'),
        }),
        defaultValues: {
            name: old?.name ?? '',
            implements: old?.implements === 1 ? 1 : 2,
            ...texts,
        },
        async onSave(values) {
            const edited = { ...values, id: old?.id ?? newId() };
            const count = old ? await diary.read((db) => countAffectedSets(db, old, edited)) : 0;
            const recomputes = count > 0 && (await askToRecompute(count));
            if (recomputes === null) return false;
            return write(saveProfile, edited, recomputes ? old : null);
        },
    });
    const { control } = form;
    const deletion = old && {
        question: t('settings:equipment.confirmDelete.title', { name: old.name }),
        consequence: t('settings:equipment.confirmDelete.message'),
        run: () => write(deleteProfile, old.id),
    };

    return (
        <FormScreen
            title={t(old ? 'settings:equipment.edit' : 'settings:equipment.add')}
            form={form}
            deletion={deletion}
        >
            <FormField
                control={control}
                name="name"
                label={t('settings:equipment.name')}
                placeholder={t('settings:equipment.nameHint')}
            />
            <FormValue control={control} name="implements">
                {(field) => (
                    <ChipChoice
                        {...field}
                        label={t('settings:equipment.implements')}
                        options={IMPLEMENT_COUNTS}
                        labelOf={(count) =>
                            t(count === 1 ? 'settings:equipment.one' : 'settings:equipment.two')
                        }
                    />
                )}
            </FormValue>
            <FormField
                control={control}
                name="implementKg"
                inputMode="decimal"
                label={t('settings:equipment.implement', { unit })}
                help={t('settings:equipment.implementHelp')}
            />
            <FormField
                control={control}
                name="barKg"
                inputMode="decimal"
                label={t('settings:equipment.bar', { unit })}
                help={t('settings:equipment.barHelp')}
            />
        </FormScreen>
    );
}

export function EquipmentScreen() {
    const { id } = useLocalSearchParams<{ id?: string }>();
    const query = useReadOnce(listProfiles);
    return (
        <Loaded query={query}>
            {(profiles) => (
                <EquipmentForm old={profiles.find((profile) => profile.id === id) ?? null} />
            )}
        </Loaded>
    );
}
