import type {SheetRow} from './sheet';

/** Keeps a row as one string, which takes a third of the memory and lets the file's own text go. */
export class PackedRow implements SheetRow {
  // A row is read many times in a run.
  private static unpacked: {row?: PackedRow; cells: string[]} = {cells: []};
  private readonly json: string;

  constructor(
    readonly number: number,
    cells: string[],
  ) {
    // The copy has one byte to a letter where it can, though other rows of the file need two.
    this.json = Buffer.from(JSON.stringify(cells)).toString();
  }

  get cells() {
    if (PackedRow.unpacked.row !== this) {
      PackedRow.unpacked = {row: this, cells: JSON.parse(this.json)};
    }
    return PackedRow.unpacked.cells;
  }
}
