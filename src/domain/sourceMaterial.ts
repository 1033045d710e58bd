import { z } from 'zod';

import { MAX_SOURCE_MATERIAL_LENGTH } from './limits';

const labelSchema = z.string().min(1).max(200);
const proseSchema = z.string().min(1).max(MAX_SOURCE_MATERIAL_LENGTH);

const chartSchema = z
  .object({
    kind: z.literal('chart'),
    /** A `pie` chart draws one pie for each series. */
    chartType: z.enum(['bar', 'line', 'pie', 'table']),
    title: labelSchema,
    /** What the values measure, such as `%` or `million tonnes`. */
    unit: labelSchema,
    categories: z.array(labelSchema).min(2).max(8),
    series: z
      .array(z.object({ name: labelSchema, values: z.array(z.number().min(0)).max(8) }))
      .min(1)
      .max(4),
  })
  .refine(
    (chart) => chart.series.every(({ values }) => values.length === chart.categories.length),
    {
      error: 'each series must have one value per category',
    },
  );

const readingAndLectureSchema = z.object({
  kind: z.literal('readingAndLecture'),
  title: labelSchema,
  reading: proseSchema,
  lecture: proseSchema,
});

const passageSchema = z.object({
  kind: z.literal('passage'),
  title: labelSchema,
  text: proseSchema,
});

const discussionSchema = z.object({
  kind: z.literal('discussion'),
  title: labelSchema,
  /** The first post is the professor's. */
  posts: z
    .array(z.object({ author: labelSchema, text: proseSchema }))
    .min(2)
    .max(4),
});

/** A situation and the points to cover: a letter brief, an email brief or essay notes. */
const notesSchema = z.object({
  kind: z.literal('notes'),
  title: labelSchema,
  situation: proseSchema,
  points: z.array(proseSchema).min(2).max(5),
});

const sourceMaterialVariantSchema = z.discriminatedUnion('kind', [
  chartSchema,
  readingAndLectureSchema,
  passageSchema,
  discussionSchema,
  notesSchema,
]);

export type SourceMaterial = z.infer<typeof sourceMaterialVariantSchema>;
export type SourceMaterialKind = SourceMaterial['kind'];
export type SourceMaterialOf<Kind extends SourceMaterialKind> = Extract<
  SourceMaterial,
  { kind: Kind }
>;

export const sourceMaterialSchema = sourceMaterialVariantSchema.refine(
  (material) => formatSourceMaterial(material).length <= MAX_SOURCE_MATERIAL_LENGTH,
  { error: `sourceMaterial must be at most ${MAX_SOURCE_MATERIAL_LENGTH} characters` },
);

/** The material as plain text, which is the form that the model reads. */
export function formatSourceMaterial(material: SourceMaterial): string {
  return [material.title, ...formatSections(material)].join('\n\n');
}

function formatSections(material: SourceMaterial): string[] {
  switch (material.kind) {
    case 'chart':
      return [`Type: ${material.chartType}. Unit: ${material.unit}.`, ...formatSeries(material)];
    case 'readingAndLecture':
      return [`Reading:\n${material.reading}`, `Lecture:\n${material.lecture}`];
    case 'passage':
      return [material.text];
    case 'discussion':
      return material.posts.map((post) => `${post.author}:\n${post.text}`);
    case 'notes':
      return [material.situation, material.points.map((point) => `- ${point}`).join('\n')];
  }
}

function formatSeries({ series, categories }: SourceMaterialOf<'chart'>): string[] {
  return series.map(({ name, values }) => {
    const cells = categories.map((category, index) => `${category} = ${values[index]}`);
    return `${name}: ${cells.join('; ')}`;
  });
}
