import * as z from 'zod';
import {detailsSchema} from './designDetails.js';
import {buildIntegerSchema, buildOptionalTextSchema, dateSchema, idSchema} from './fields.js';
import {
  MAX_LINE_COUNT,
  MAX_MATERIAL_DETAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_PHOTO_EDGE_PIXELS,
  MAX_QUANTITY,
  MAX_SHADE_LENGTH,
} from './limits.js';
import {ALL_TEETH, sortTeeth, splitIntoSpans} from './teeth.js';

export const GROUP_KINDS = ['single', 'bridge', 'arch'];
export const ENCLOSURES = ['impression', 'opposingModel', 'bite', 'implantParts', 'oldRestoration'];
export const REMAKE_REASONS = ['fit', 'margin', 'contacts', 'occlusion', 'shade', 'fracture', 'other'];

const teethSchema = z.array(z.literal(ALL_TEETH, 'invalid-tooth')).max(ALL_TEETH.length, 'invalid-tooth');

function hasValidBridge({groupKind, teeth, ponticTeeth}) {
  if (groupKind !== 'bridge') {
    return ponticTeeth.length === 0;
  }
  const isOneSpan = teeth.length >= 2 && splitIntoSpans(teeth).length === 1;
  const hasRetainer = ponticTeeth.length < teeth.length;
  return isOneSpan && hasRetainer && ponticTeeth.every(toothNumber => teeth.includes(toothNumber));
}

function checkUniqueIds(entries, context) {
  entries.forEach(({id}, index) => {
    if (id && entries.findIndex(entry => entry.id === id) < index) {
      context.addIssue({code: 'custom', message: 'duplicate-id', path: [index, 'id']});
    }
  });
}

const materialDetailSchema = buildOptionalTextSchema(MAX_MATERIAL_DETAIL_LENGTH);
const shadeSchema = buildOptionalTextSchema(MAX_SHADE_LENGTH).refine(Boolean, 'shade-required');

const lineSchema = z
  .object({
    id: idSchema.nullish(),
    groupKind: z.enum(GROUP_KINDS).nullish(),
    teeth: teethSchema.min(1, 'teeth-required').transform(sortTeeth),
    ponticTeeth: teethSchema.nullish().transform(teeth => sortTeeth(teeth ?? [])),
    serviceItemId: z.string('item-required').pipe(idSchema),
    materialDetail: materialDetailSchema,
    shade: shadeSchema,
    quantity: buildIntegerSchema(1, MAX_QUANTITY).nullish(),
    details: detailsSchema,
  })
  .transform(line => ({...line, groupKind: line.groupKind ?? (line.ponticTeeth.length > 0 ? 'bridge' : 'single')}))
  .refine(hasValidBridge, {message: 'invalid-bridge', path: ['teeth']});

const photoSchema = z.object({
  id: idSchema,
  storagePath: z.string(),
  width: buildIntegerSchema(1, MAX_PHOTO_EDGE_PIXELS),
  height: buildIntegerSchema(1, MAX_PHOTO_EDGE_PIXELS),
  uploadState: z
    .enum(['pending', 'uploaded', 'failed'])
    .nullish()
    .transform(uploadState => uploadState ?? 'pending'),
  takenAt: z.iso.datetime(),
});

/** A complete prescription, without the checks that depend on the current date. */
export const prescriptionSchema = z.object({
  patientId: z.string('patient-required').pipe(idSchema),
  labId: z.string('lab-required').pipe(idSchema),
  lines: z
    .array(lineSchema)
    .min(1, 'teeth-required')
    .max(MAX_LINE_COUNT, `too-many-lines:${MAX_LINE_COUNT}`)
    .superRefine(checkUniqueIds),
  photos: z.array(photoSchema).max(MAX_PHOTO_COUNT, `too-many-photos:${MAX_PHOTO_COUNT}`).superRefine(checkUniqueIds),
  dueDate: dateSchema,
  notes: buildOptionalTextSchema(MAX_NOTES_LENGTH),
  enclosures: z
    .array(z.enum(ENCLOSURES))
    .nullish()
    .transform(enclosures => ENCLOSURES.filter(enclosure => enclosures?.includes(enclosure))),
  scanReference: buildOptionalTextSchema(MAX_NAME_LENGTH),
  disinfected: z.boolean().nullish().transform(Boolean),
  remakeOf: z.object({caseId: idSchema, reason: z.enum(REMAKE_REASONS, 'required')}).nullish(),
});

/** Builds the schema of a prescription that can be sent on today, the practice's local date. */
export function buildSendablePrescriptionSchema(today) {
  return prescriptionSchema.extend({dueDate: dateSchema.refine(date => date > today, 'before-tomorrow')});
}

/** The amendable fields of a sent line. An absent or null field parses as null, which leaves it unchanged. */
export const lineUpdatesSchema = z.strictObject(
  {
    shade: shadeSchema.nullable().default(null),
    materialDetail: materialDetailSchema.nullable().default(null),
    details: detailsSchema.nullable().default(null),
  },
  'not-amendable',
);
