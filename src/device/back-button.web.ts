const handlers: (() => void)[] = [];

// Captured, because text inputs stop their key events from bubbling.
addEventListener('keydown', (event) => event.key === 'Escape' && handlers.at(-1)?.(), true);

export function interceptBack(onBack: () => void): () => void {
    handlers.push(onBack);
    return () => void handlers.splice(handlers.lastIndexOf(onBack), 1);
}
