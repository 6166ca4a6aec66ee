// Turns drizzle-kit's SQL files into one JSON module that Metro, Jest and Node can all import.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const migrations = readdirSync('drizzle')
    .filter((name) => name.endsWith('.sql'))
    .sort()
    .map((name) =>
        readFileSync(`drizzle/${name}`, 'utf8')
            .split('--> statement-breakpoint')
            .map((statement) => statement.trim()),
    );

writeFileSync('src/db/migrations.json', `${JSON.stringify(migrations, null, 4)}\n`);
