const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// Top to bottom. A layer imports only from its own line and the lines below it.
const LAYERS = [
    ['routes'],
    ['screens'],
    ['components'],
    ['hooks', 'stores'],
    ['transfer'],
    ['records'],
    ['db', 'device'],
    ['content', 'locale', 'theme'],
    ['domain'],
];

const iconBarrel = {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import from lucide-react-native/icons/<name>: the barrel adds 2.6 MB.',
};

const layerRules = LAYERS.flatMap((folders, depth) =>
    folders.map((folder) => {
        const above = LAYERS.slice(0, depth).flat();
        const patterns = [
            { group: ['../../*'], message: 'Use the @/ alias.' },
            ...above.map((layer) => ({
                regex: `^(@|\\.\\.)/${layer}(/|$)`,
                message: `${folder} lies below ${layer}; imports run only downwards.`,
            })),
        ];
        if (folder === 'domain') {
            patterns.push({ regex: '^(react|expo)', message: 'Domain code is pure.' });
        }
        return {
            files: [`src/${folder}/**`],
            rules: { 'no-restricted-imports': ['error', { paths: [iconBarrel], patterns }] },
        };
    }),
);

const missingInHermes = ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'Locale'];

module.exports = defineConfig([
    { ignores: ['dist', 'dist-phones', 'android', 'ios', '.expo', '.cache', 'test-results'] },
    expo,
    {
        rules: {
            // TypeScript checks these, and they take most of a lint run.
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    ...layerRules,
    {
        files: ['src/**/*.{ts,tsx}'],
        rules: {
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/no-non-null-assertion': 'error',
            'no-restricted-globals': ['error', 'crypto', 'fetch', 'XMLHttpRequest', 'Buffer'],
            'no-restricted-properties': [
                'error',
                ...missingInHermes.map((property) => ({ object: 'Intl', property })),
            ],
        },
    },
    {
        files: ['src/domain/**'],
        rules: {
            'no-restricted-syntax': [
                'error',
                {
                    selector: [
                        "CallExpression[callee.object.name='Date'][callee.property.name='now']",
                        "NewExpression[callee.name='Date'][arguments.length=0]",
                        "CallExpression[callee.name='dayjs'][arguments.length=0]",
                    ].join(','),
                    message: 'Domain code is given the time as an argument.',
                },
            ],
        },
    },
    { files: ['*.js', 'plugins/**'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
