// `npm run icons`: draws the app icons and the splash image into assets/.
import initializeCanvasKit from 'canvaskit-wasm';
import fs from 'node:fs';
import path from 'node:path';

import { ARTWORK_SIZE, createArtwork, type Drawing } from './iconArtwork';

const ASSET_DIRECTORY = path.resolve(__dirname, '../../assets');

async function renderIcons(): Promise<void> {
  const kit = await initializeCanvasKit();
  const artwork = createArtwork(kit);

  function writePng(fileName: string, pixelSize: number, draw: Drawing): void {
    const surface = kit.MakeSurface(pixelSize, pixelSize);
    if (surface === null) throw new Error(`Cannot allocate a surface of ${pixelSize} pixels`);
    const canvas = surface.getCanvas();
    canvas.clear(kit.TRANSPARENT);
    canvas.scale(pixelSize / ARTWORK_SIZE, pixelSize / ARTWORK_SIZE);
    draw(canvas);
    const bytes = surface.makeImageSnapshot().encodeToBytes();
    if (bytes === null) throw new Error(`Cannot encode ${fileName}`);
    fs.writeFileSync(path.join(ASSET_DIRECTORY, fileName), bytes);
  }

  writePng('icon.png', 1024, artwork.drawBox);
  writePng('adaptive-icon-foreground.png', 512, artwork.drawDial);
  writePng('adaptive-icon-background.png', 512, artwork.drawWood);
  writePng('adaptive-icon-monochrome.png', 512, artwork.drawSymbol);
  writePng('splash.png', 512, artwork.drawRoundedBox);
}

void renderIcons();
