const alias = { '^@/(.*)$': '<rootDir>/src/$1' };

const untranspiledPackages = [
    '(jest-)?react-native',
    '@react-native(-community)?',
    '@?expo',
    '@gorhom',
    '@shopify/flash-list',
    'standard-navigation',
];

const phoneProject = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/phone/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/tests/support/phone-setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join('|')})`],
    moduleNameMapper: {
        ...alias,
        '^lucide-react-native/icons/(.*)$':
            '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
});

module.exports = {
    testTimeout: 60_000,
    projects: [
        {
            displayName: 'logic',
            testEnvironment: 'node',
            testMatch: ['<rootDir>/tests/**/*.test.ts'],
            testPathIgnorePatterns: ['<rootDir>/tests/phone/'],
            moduleNameMapper: alias,
        },
        phoneProject('ios'),
        phoneProject('android'),
    ],
};
