import { shallow } from 'zustand/vanilla/shallow';

import type { Project } from '../../domain/project';
import {
  createClickThumbnail,
  createThumbnail,
  getThumbnailRegion,
  THUMBNAIL_BAR_COUNT,
  type Thumbnail,
  type ThumbnailRegion,
} from '../../domain/thumbnail';
import type { SessionCore } from '../sessionCore';
import type { Autosave } from './autosave';

/** Measures the open project's thumbnail when its audio changes, so that listing reads no audio. */
export function trackThumbnail(core: SessionCore, autosave: Autosave): void {
  const { engine, projectStore, audioCache, services } = core;
  let measuredRegion: ThumbnailRegion | null = null;

  async function measureRegion(region: ThumbnailRegion): Promise<Thumbnail> {
    const { peaks } = await engine.getPeaks({ ...region, peakCount: THUMBNAIL_BAR_COUNT });
    return createThumbnail(peaks);
  }

  function updateAudioThumbnail(): void {
    const region = getThumbnailRegion(projectStore.getProject());
    if (!region || audioCache.getState()[region.audioId] !== 'ready') {
      measuredRegion = null;
      return;
    }
    if (shallow(region, measuredRegion)) return;
    measuredRegion = region;
    measureRegion(region).then(
      (thumbnail) => region === measuredRegion && autosave.setThumbnail(thumbnail),
      (error: unknown) => region === measuredRegion && services.logError(error),
    );
  }

  function updateClickThumbnail(project: Project, previous: Project): void {
    const isCurrent =
      project.clickPattern === previous.clickPattern && !getThumbnailRegion(previous);
    if (isCurrent || getThumbnailRegion(project)) return;
    autosave.setThumbnail(createClickThumbnail(project));
  }

  audioCache.subscribe(updateAudioThumbnail);
  projectStore.subscribe(({ project }, previous) => {
    updateAudioThumbnail();
    updateClickThumbnail(project, previous.project);
  });
}
