/** The parameters of a generated statement. `$1` is always the bakery's id. */
export class ParameterList {
  readonly values: unknown[];

  constructor(bakeryId: string) {
    this.values = [bakeryId];
  }

  /** Returns the placeholder for `value`. */
  addValue(value: unknown): string {
    this.values.push(value);
    return `$${this.values.length}`;
  }
}
