import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../../screens');

function renderFigure(fileName: string): string {
  const [scene, variant] = fileName.split('.');
  return `<figure data-scene="${scene}" data-variant="${variant}">
    <figcaption><b>${scene}</b><br>${variant}</figcaption>
    <a href="${fileName}"><img src="${fileName}" alt="${scene}" loading="lazy"></a>
  </figure>`;
}

/** Lists every screenshot in `OUTPUT_DIRECTORY`, including those of earlier runs. */
export default async function writeContactSheet(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const figures = (await readdir(OUTPUT_DIRECTORY))
    .filter(fileName => fileName.endsWith('.png'))
    .sort()
    .map(renderFigure);
  const templatePath = join(import.meta.dirname, 'contactSheet.html');
  const template = await readFile(templatePath, 'utf8');
  const outputPath = join(OUTPUT_DIRECTORY, 'index.html');
  await writeFile(
    outputPath,
    template.replace('<!-- figures -->', figures.join('\n')),
  );
  console.log(`\n${figures.length} screenshots: ${outputPath}`);
}
