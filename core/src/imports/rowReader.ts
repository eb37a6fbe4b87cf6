// Reads one row's cells as values, and collects its problems and questions.
import type { ParseResult } from '../decimal';
import { parseMoney, type Money } from '../money';
import { parseQuantity, type Quantity } from '../quantity';
import { nameSchema } from '../schemas';
import type { ImportField } from './columns';
import {
  applyDecimalMark,
  isAmbiguousNumber,
  roundDigits,
  splitNumber,
  type DecimalMark,
  type NumberParts,
} from './numbers';
import type {
  Answers,
  PlanContext,
  Problem,
  ProblemCode,
  Question,
  RowAction,
  RowPlan,
} from './plan';
import type { Cell, TableRow } from './table';

const BLANK_PLACEHOLDER = /^([-–—]+|#?n\/a|nil|none|null)$/i;
const ONLY_PUNCTUATION = /^[-_=*.,;:?#`'" ]*$/;
const TOTAL_LABEL = /^(grand |sub ?)?totals?:?$/i;

export class RowReader {
  private readonly problems: Problem[] = [];
  private readonly questions: Question[] = [];

  constructor(
    private readonly context: PlanContext,
    private readonly row: TableRow,
    private readonly inferredMark: DecimalMark | undefined
  ) {}

  getText(field: ImportField): string {
    const text = String(this.getCell(field));
    return BLANK_PLACEHOLDER.test(text) ? '' : text;
  }

  /** Returns undefined, which stands for the value that could not be used. */
  reportProblem(code: ProblemCode, field: ImportField): undefined {
    this.problems.push({ code, field, value: this.getText(field) });
    return undefined;
  }

  askQuestion<Name extends Question['name']>(name: Name, example: string): Answers[Name] {
    this.questions.push({ name, example });
    return this.context.answers[name];
  }

  /** Returns undefined if the row describes no item or customer. */
  readName(): string | undefined {
    const name = this.getText('name');
    // An unquoted delimiter, as in 1,500, shifts every later cell into the wrong column.
    const extraCells = this.row.cells.slice(this.context.layout.header.length);
    if (extraCells.some((cell) => cell !== '')) return this.reportProblem('extraCells', 'name');
    if (ONLY_PUNCTUATION.test(name)) return this.reportProblem('missingName', 'name');
    if (TOTAL_LABEL.test(name)) return this.reportProblem('totalRow', 'name');
    return nameSchema.safeParse(name).data ?? this.reportProblem('invalidText', 'name');
  }

  readMoney(field: ImportField): Money | undefined {
    const parts = this.readNumberParts(field, 'money');
    return parts && this.checkNumber(field, parseMoney(parts.prefix + parts.digits + parts.suffix));
  }

  /** `findUnitSize` receives the text after the number, which may be empty. */
  readQuantity(
    field: ImportField,
    findUnitSize: (unitName: string) => Quantity | undefined
  ): Quantity | undefined {
    const parts = this.readNumberParts(field, 'quantity');
    if (!parts) return undefined;
    const unitSize = findUnitSize(parts.suffix);
    if (unitSize === undefined) return this.reportProblem('unknownUnit', field);
    return this.checkNumber(field, parseQuantity(parts.prefix + parts.digits, unitSize));
  }

  buildPlan<Edit = never>(action: RowAction, edit?: Edit): RowPlan<Edit> {
    const { problems, questions } = this;
    return {
      rowNumber: this.row.rowNumber,
      name: this.getText('name'),
      action,
      edit,
      problems,
      questions,
    };
  }

  skipRow(code: ProblemCode, field: ImportField = 'name'): RowPlan<never> {
    this.reportProblem(code, field);
    return this.buildPlan('skip');
  }

  private getCell(field: ImportField): Cell {
    const index = this.context.layout.mapping[field];
    return typeof index === 'number' ? (this.row.cells[index] ?? '') : '';
  }

  private readNumberParts(field: ImportField, type: 'money' | 'quantity'): NumberParts | undefined {
    const text = this.getText(field);
    if (text === '') return undefined;
    const parts = splitNumber(text);
    if (!parts) return this.reportProblem('notANumber', field);

    let { digits } = parts;
    if (typeof this.getCell(field) === 'string' && isAmbiguousNumber(digits)) {
      const knownMark = type === 'money' ? this.findMoneyMark(digits) : this.inferredMark;
      const mark = knownMark ?? this.askQuestion('decimalMark', digits);
      if (!mark) return undefined;
      digits = applyDecimalMark(digits, mark);
    }
    return { ...parts, digits: roundDigits(digits, type === 'money' ? 2 : 3) };
  }

  /** Money rarely has three decimals, so only the user can say that 1.500 is one and a half. */
  private findMoneyMark(digits: string): DecimalMark | undefined {
    if (digits.includes(',')) return 'point';
    return this.inferredMark === 'comma' ? 'comma' : undefined;
  }

  private checkNumber<Value extends number>(
    field: ImportField,
    result: ParseResult<Value>
  ): Value | undefined {
    if (result.ok) return result.value < 0 ? this.reportProblem('negative', field) : result.value;
    return this.reportProblem(result.failure === 'tooLarge' ? 'tooLarge' : 'notANumber', field);
  }
}
