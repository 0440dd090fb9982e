import { existsSync } from 'node:fs';

// Variables that are already set take precedence over the file.
if (existsSync('.env')) process.loadEnvFile();
