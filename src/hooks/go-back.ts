import { router } from 'expo-router';

/** A screen opened by a link has nothing behind it, so it goes to Today. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));
