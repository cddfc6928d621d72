import type pg from 'pg';
import pgUtils from 'pg/lib/utils.js';

export interface Statement {
  sql: string;
  parameters: readonly unknown[];
}

export interface Outcome {
  command: string;
  rowCount: number;
  rows: Record<string, unknown>[];
}

/** How to read a statement's rows. */
interface Shape {
  columns: { name: string; parse(text: string): unknown }[];
  blankRow: Record<string, unknown>;
}

interface Step {
  name: string;
  text: string;
  values: (Buffer | string | null)[];
  shape?: Shape;
  outcome: Outcome;
}

const MAX_PREPARED_STATEMENTS = 1000;
const NO_ROWS: Shape = { columns: [], blankRow: {} };
const statementNames = new Map<string, string>();
const preparedOn = new WeakMap<pg.ClientBase, Map<string, Shape>>();
const gatheringOn = new WeakMap<pg.ClientBase, RoundTrip>();

/** Past the limit it gives '', the name of the statement that PostgreSQL does not keep. */
function nameOf(text: string): string {
  const known = statementNames.get(text);
  if (known || statementNames.size === MAX_PREPARED_STATEMENTS) return known ?? '';
  const name = `s${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

function toStep({ sql, parameters }: Statement): Step {
  const values = parameters.map((value) => pgUtils.prepareValue(value));
  return { name: nameOf(sql), text: sql, values, outcome: { command: '', rowCount: 0, rows: [] } };
}

/**
 * Statements that go out in one write and come back in one answer. `pg` would follow each with a Sync, which
 * wakes this process once for each, and would have its columns described again. `pg` calls the `handle` methods.
 */
class RoundTrip implements pg.Submittable {
  private readonly steps: Step[] = [];
  private readonly prepared: Map<string, Shape>;
  private answered = 0;
  private failure?: unknown;
  private resolve!: () => void;
  private reject!: (error: unknown) => void;
  private readonly done = new Promise<void>((resolve, reject) => {
    [this.resolve, this.reject] = [resolve, reject];
  });

  constructor(private readonly client: pg.ClientBase) {
    this.prepared = preparedOn.get(client) ?? new Map<string, Shape>();
    preparedOn.set(client, this.prepared);
  }

  add(steps: Step[]): Promise<void> {
    for (const step of steps) this.steps.push(step);
    return this.done;
  }

  /** Waits for the running promise callbacks, which may add statements. */
  submit(connection: pg.Connection): void {
    process.nextTick(() => {
      this.stopGathering();
      connection.stream.cork();
      for (const step of this.steps) this.write(connection, step);
      connection.sync();
      connection.stream.uncork();
    });
  }

  private write(connection: pg.Connection, step: Step): void {
    const { name, text, values } = step;
    step.shape = this.prepared.get(name);
    if (!step.shape) {
      // An earlier try may have prepared it and then failed.
      connection.close({ type: 'S', name }, true);
      connection.parse({ name, text, types: [] }, true);
    }
    connection.bind({ statement: name, values }, true);
    if (!step.shape) connection.describe({ type: 'P' }, true);
    connection.execute(null, true);
  }

  private stopGathering(): void {
    if (gatheringOn.get(this.client) === this) gatheringOn.delete(this.client);
  }

  private get current(): Step {
    return this.steps[this.answered] as Step;
  }

  handleRowDescription({ fields }: { fields: pg.FieldDef[] }): void {
    this.current.shape = {
      columns: fields.map(({ name, dataTypeID }) => ({
        name,
        parse: this.client.getTypeParser(dataTypeID) as (text: string) => unknown,
      })),
      blankRow: Object.fromEntries(fields.map(({ name }) => [name, null])),
    };
  }

  handleDataRow({ fields }: { fields: (string | null)[] }): void {
    const { shape: { columns, blankRow } = NO_ROWS, outcome } = this.current;
    const row = { ...blankRow };
    try {
      columns.forEach(({ name, parse }, index) => {
        const text = fields[index] as string | null;
        row[name] = text === null ? null : parse(text);
      });
    } catch (error) {
      this.failure ??= error;
    }
    outcome.rows.push(row);
  }

  /** The tag is such as "COMMIT", "UPDATE 2" or "INSERT 0 2". */
  handleCommandComplete({ text: tag }: { text: string }): void {
    const { name, shape = NO_ROWS, outcome } = this.current;
    const words = tag.split(' ');
    outcome.command = words[0] as string;
    outcome.rowCount = Number(words.at(-1)) || 0;
    if (name) this.prepared.set(name, shape);
    this.answered++;
  }

  handleError(error: unknown): void {
    this.stopGathering();
    this.reject(error);
  }

  handleReadyForQuery(): void {
    if (this.failure) this.reject(this.failure);
    else this.resolve();
  }
}

/**
 * Runs statements, which each connection parses and plans once, and gives the outcome of the last. All that are
 * sent together run in their order and share one round trip, and if one fails they all do.
 */
export function send(client: pg.ClientBase, statements: Statement[]): Promise<Outcome> {
  const steps = statements.map(toStep);
  const trip = gatheringOn.get(client) ?? client.query(new RoundTrip(client));
  gatheringOn.set(client, trip);
  return trip.add(steps).then(() => (steps.at(-1) as Step).outcome);
}

/** A statement that is a transaction of its own. */
export async function sendAlone(pool: pg.Pool, statement: Statement): Promise<Outcome> {
  const client = await pool.connect();
  try {
    const outcome = await send(client, [statement]);
    client.release();
    return outcome;
  } catch (error) {
    // The connection may be the cause.
    client.release(true);
    throw error;
  }
}
