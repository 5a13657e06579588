import * as v from 'valibot';
import { DAY_RESULTS, idSchema, localDateSchema } from '../domain/schemas';

export const ANSWER_CLICK_ACTION = 'ANSWER';

/** The `clickActionData` of Held and Slipped. `date` is the date that the widget displayed. */
export const answerClickSchema = v.object({
  vowId: idSchema,
  date: localDateSchema,
  result: v.picklist(DAY_RESULTS),
});

export type AnswerClick = v.InferOutput<typeof answerClickSchema>;
