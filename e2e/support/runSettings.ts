import { basename, join } from 'node:path';
import { getDevelopmentSettings, type ServerSettings } from '../../dev/server/settings';

/** The temporary directory of this run, which the global set-up passes to the workers. */
export function getRunDirectory(): string {
  const directory = process.env.E2E_RUN_DIRECTORY;
  if (!directory) {
    throw new Error('E2E_RUN_DIRECTORY is not set: the global set-up has not run');
  }
  return directory;
}

export function getPreviewDirectory(): string {
  return join(getRunDirectory(), 'preview');
}

/**
 * To skip the import of the demo catalog, set E2E_TEMPLATE_DATABASE to a database that has it and
 * no open connection, and ASSET_DIRECTORY to its files.
 */
export function getTemplateName(): string {
  return process.env.E2E_TEMPLATE_DATABASE || getRunDatabaseName('template');
}

export function getRunDatabaseName(suffix: string): string {
  return `${basename(getRunDirectory())}_${suffix}`.toLowerCase();
}

/** Uses the PostgreSQL server at DATABASE_URL, never its database. */
export function getServerSettings(databaseName: string): ServerSettings {
  const settings = getDevelopmentSettings();
  return {
    ...settings,
    DATABASE_URL: settings.DATABASE_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`),
    ASSET_DIRECTORY: process.env.E2E_TEMPLATE_DATABASE
      ? settings.ASSET_DIRECTORY
      : join(getRunDirectory(), 'assets'),
  };
}
