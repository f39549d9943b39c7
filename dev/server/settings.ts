import { join } from 'node:path';
import { PROJECT_DIRECTORY } from '../paths';

export interface ServerSettings {
  DATABASE_URL: string;
  JWT_SECRET_KEY: string;
  ASSET_DIRECTORY: string;
}

export const DEMO_LOGIN = { email: 'demo@panto.example', password: 'panto-demo' };

/** The environment's values, or else defaults that are for development only. */
export function getDevelopmentSettings(): ServerSettings {
  const { env } = process;
  return {
    DATABASE_URL: env.DATABASE_URL || 'postgresql://localhost/panto_dev',
    JWT_SECRET_KEY: env.JWT_SECRET_KEY || 'panto-development-key-never-for-production',
    ASSET_DIRECTORY: env.ASSET_DIRECTORY || join(PROJECT_DIRECTORY, 'dev/.assets'),
  };
}
