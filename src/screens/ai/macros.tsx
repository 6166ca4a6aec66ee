import { router } from 'expo-router';

import { Screen } from '@/components/layout/screen';
import { EmptyState, LoadedScreen } from '@/components/layout/states';
import { goBack } from '@/hooks/go-back';
import { useRead } from '@/hooks/use-diary';
import { t } from '@/locale';
import { listIncompleteFoods } from '@/records/health/food';
import { macroPrompt } from '@/transfer/prompts';

import { SharePreview } from './share-preview';

// Chatbots cut longer replies off.
const MOST_FOODS = 100;

export function MacroPromptScreen() {
    const query = useRead(listIncompleteFoods, MOST_FOODS);
    const title = t('ai:macros.title');
    return (
        <LoadedScreen query={query}>
            {(foods) =>
                foods.length === 0 ? (
                    <Screen title={title}>
                        <EmptyState
                            title={t('ai:macros.none.title')}
                            message={t('ai:macros.none.message')}
                            action={{ label: t('done'), onPress: goBack }}
                        />
                    </Screen>
                ) : (
                    <SharePreview
                        title={title}
                        note={
                            foods.length === MOST_FOODS
                                ? t('ai:macros.limited', { count: MOST_FOODS })
                                : undefined
                        }
                        prompt={macroPrompt(foods)}
                        onReply={() => router.navigate('/import/macros')}
                        onBack={goBack}
                    />
                )
            }
        </LoadedScreen>
    );
}
