// Photos for the camera and the gallery.
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { test } from '@playwright/test';

import { API_DIRECTORY, buildServerEnvironment, getPythonPath } from '../../scripts/server';
import { STATE_DIRECTORY } from './stack';

// The fake classifier gives confidence 0.9, 0.45 and 0.1 for these colours.
const COLOURS = { identified: '#3c7a2e', uncertain: '#9a5a34', blankWall: '#e6e4df' };

const CREATE_JPEG_SCRIPT =
  'import sys; from PIL import Image; Image.new("RGB", (960, 1280), sys.argv[1]).save(sys.argv[2])';

const CONVERT_TO_JPEG_SCRIPT =
  'import sys; from PIL import Image, ImageOps; ImageOps.fit(Image.open(sys.argv[1]).convert("RGB"), (960, 1280)).save(sys.argv[2], "JPEG")';

/** Writes a JPEG of one colour and returns its path. */
export function createPlainPhoto(kind: keyof typeof COLOURS): string {
  const photoPath = path.join(STATE_DIRECTORY, `${kind}-${process.pid}.jpg`);
  execFileSync(getPythonPath(), ['-c', CREATE_JPEG_SCRIPT, COLOURS[kind], photoPath]);
  return photoPath;
}

/** Writes `photoPath` as a video of one frame, which Chromium needs as an even-sized baseline JPEG. */
export function writeCameraFeed(photoPath: string, feedPath: string): void {
  execFileSync(getPythonPath(), ['-c', CONVERT_TO_JPEG_SCRIPT, photoPath, feedPath]);
}

/** Returns the path of a reference photo. Without the assets the test skips, or fails in CI. */
export function getReferencePhoto(fileName: string): string {
  const { ASSET_DIRECTORY = path.join(API_DIRECTORY, 'var/assets') } = buildServerEnvironment();
  const photoPath = path.join(ASSET_DIRECTORY, 'reference-photos', fileName);
  test.skip(!process.env.CI && !existsSync(photoPath), `${photoPath} is missing.`);
  return photoPath;
}
