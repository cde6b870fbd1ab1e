export const PROJECTS_DIRECTORY = 'documents/projects';
export const SCHEMA_VERSIONS_DIRECTORY = 'documents/schema-versions';
export const DATABASE_COPY_DIRECTORY = 'documents/database-copy';
export const LOST_DATABASES_DIRECTORY = 'documents/lost-databases';
export const CACHE_DIRECTORY = 'cache';
export const EXPORTS_DIRECTORY = `${CACHE_DIRECTORY}/exports`;

export const AUDIO_FILE_SUFFIX = '.wav';
export const TAKE_MANIFEST_SUFFIX = '.take.json';

export function getProjectDirectory(projectId: string): string {
  return `${PROJECTS_DIRECTORY}/${projectId}`;
}

export function getAudioFilePath(projectId: string, audioFileId: string): string {
  return `${getProjectDirectory(projectId)}/${audioFileId}${AUDIO_FILE_SUFFIX}`;
}

export function getTakeManifestPath(projectId: string, takeId: string): string {
  return `${getProjectDirectory(projectId)}/${takeId}${TAKE_MANIFEST_SUFFIX}`;
}
