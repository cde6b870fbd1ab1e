export const PROJECTS_DIRECTORY = 'documents/projects';

export function getProjectDirectory(projectId: string): string {
  return `${PROJECTS_DIRECTORY}/${projectId}`;
}

export function getAudioFilePath(projectId: string, audioFileId: string): string {
  return `${getProjectDirectory(projectId)}/${audioFileId}.wav`;
}

export function getTakeManifestPath(projectId: string, takeId: string): string {
  return `${getProjectDirectory(projectId)}/${takeId}.take.json`;
}
