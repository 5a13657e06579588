import { addUtcDays } from '../../support/arbitraries';

// The model restates the rules on a flat key-value map, and imports nothing from the app.

export interface Cell {
  value: string;
  writtenAtMs: number;
}

/** Keys are `<vow id>/term`, `<vow id>/day/<date>`, `<vow id>/line/<date>` and `<vow id>/session/<id>`. */
export type Cells = Map<string, Cell>;

export interface ModelTime {
  epochMs: number;
  date: string;
  time: string;
}

export interface ModelEvent {
  vowId: string;
  date: string;
  result: string;
  answeredAt: string;
  answeredOn: string;
}

const VOW_LIMIT = 4;
const CHECKIN_TIME = '21:00';
const TIE_ORDER = ['cleared', 'held', 'slipped'];

export const createTermCell = (startDate: string, termDays: number): Cell => ({
  value: `${startDate} ${addUtcDays(startDate, termDays - 1)}`,
  writtenAtMs: 0,
});

const isLater = (cell: Cell, stored: Cell) =>
  cell.writtenAtMs === stored.writtenAtMs
    ? TIE_ORDER.indexOf(cell.value) > TIE_ORDER.indexOf(stored.value)
    : cell.writtenAtMs > stored.writtenAtMs;

export class Model {
  readonly cells: Cells;
  /** Each value that a key could hold if the command were interrupted. Undefined is a removal. */
  readonly proposals: [key: string, cell: Cell | undefined][] = [];

  constructor(
    cells: Cells,
    readonly now: ModelTime,
  ) {
    this.cells = new Map(cells);
  }

  createBranch() {
    return new Model(this.cells, this.now);
  }

  listVowIds() {
    return [...this.cells.keys()].flatMap((key) => (key.endsWith('/term') ? key.slice(0, -5) : []));
  }

  hasAnswer(vowId: string, date: string) {
    return ['held', 'slipped'].includes(this.cells.get(`${vowId}/day/${date}`)?.value ?? '');
  }

  canAnswer(vowId: string, date: string, today = this.now.date) {
    const [startDate, endDate] = this.getTerm(vowId);
    return [today, addUtcDays(today, -1)].includes(date) && date >= startDate && date <= endDate;
  }

  createVow(vowId: string, startDate: string, termDays: number) {
    if (this.listVowIds().filter((id) => !this.hasEnded(id)).length >= VOW_LIMIT) return false;
    this.setCell(`${vowId}/term`, createTermCell(startDate, termDays));
    return true;
  }

  removeCells(keyPrefix: string) {
    for (const key of [...this.cells.keys()]) {
      if (key.startsWith(keyPrefix)) this.setCell(key, undefined);
    }
    return true;
  }

  /** `value` is `held`, `slipped` or `cleared`. */
  answerDay(vowId: string, date: string, value: string) {
    if (!this.canAnswer(vowId, date)) return false;
    this.overwriteCell(`${vowId}/day/${date}`, value);
    return true;
  }

  saveLine(vowId: string, date: string, text: string) {
    const key = `${vowId}/line/${date}`;
    if (!this.cells.has(`${vowId}/term`)) return false;
    if (text === (this.cells.get(key)?.value ?? '')) return true;
    if (!this.cells.has(key) && !this.canAnswer(vowId, date)) return false;
    if (text === '') this.setCell(key, undefined);
    else this.overwriteCell(key, text);
    return true;
  }

  saveSession(vowId: string, sessionId: string, outcome: string) {
    if (!this.cells.has(`${vowId}/term`)) return false;
    this.setCell(`${vowId}/session/${sessionId}`, { value: outcome, writtenAtMs: 0 });
    return true;
  }

  mergeEvent({ vowId, date, result, answeredAt, answeredOn }: ModelEvent) {
    if (!this.canAnswer(vowId, date, answeredOn)) return;
    this.mergeCell(`${vowId}/day/${date}`, { value: result, writtenAtMs: Date.parse(answeredAt) });
  }

  mergeCell(key: string, cell: Cell) {
    const stored = this.cells.get(key);
    if (!stored || isLater(cell, stored)) this.setCell(key, cell);
    else this.proposals.push([key, cell]);
  }

  private getTerm(vowId: string) {
    const [startDate = '', endDate = ''] = this.cells.get(`${vowId}/term`)?.value.split(' ') ?? [];
    return [startDate, endDate] as const;
  }

  private hasEnded(vowId: string) {
    const [, endDate] = this.getTerm(vowId);
    if (this.now.date !== endDate) return this.now.date > endDate;
    return this.hasAnswer(vowId, endDate) && this.now.time >= CHECKIN_TIME;
  }

  private overwriteCell(key: string, value: string) {
    const previousMs = this.cells.get(key)?.writtenAtMs ?? 0;
    this.setCell(key, { value, writtenAtMs: Math.max(this.now.epochMs, previousMs + 1) });
  }

  private setCell(key: string, cell: Cell | undefined) {
    this.proposals.push([key, cell]);
    if (cell) this.cells.set(key, cell);
    else this.cells.delete(key);
  }
}
