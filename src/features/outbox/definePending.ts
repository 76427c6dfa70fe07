import {createWritesSelector} from './outboxSlice';
import {needsAttention, type NewWrite, type QueuedWrite} from './write';

/** A row that may show a change which the server has not received. */
export type MaybeUnsent<Row> = Row & {isUnsent?: boolean};

type Definition<Input, Reply> = {kind: string} & ((input: Input) => NewWrite<Input, Reply>);

type Rule<Row, Context> = {
  kind: string;
  apply: (rows: readonly Row[], write: QueuedWrite, context: Context) => readonly Row[];
  isShownIfFailed?: boolean;
};

const createRuleBuilder = <Row extends {id?: string}, Context>() => {
  const transform = <Input, Reply>(
    {kind}: Definition<Input, Reply>,
    apply: (
      rows: readonly Row[],
      write: QueuedWrite<Input, Reply>,
      context: Context,
    ) => readonly Row[],
  ) => ({kind, apply}) as Rule<Row, Context>;

  const mark = (row: Row, {status}: QueuedWrite) => ({...row, isUnsent: status !== 'sent'});

  return {
    /** For a change that the three below cannot express. It sets `isUnsent` itself. */
    transform,
    /** Puts rows first, unless the list has them already. */
    add: <Input, Reply>(
      definition: Definition<Input, Reply>,
      toRows: (write: QueuedWrite<Input, Reply>, context: Context) => readonly Row[],
    ) =>
      transform(definition, (rows, write, context) => [
        ...toRows(write, context)
          .filter(({id}) => !rows.some(row => row.id === id))
          .map(row => mark(row, write))
          .reverse(),
        ...rows,
      ]),
    /** Changes one row. `false` leaves it alone. */
    update: <Input, Reply>(
      definition: Definition<Input, Reply>,
      idOf: (input: Input) => string,
      toChanges: (
        write: QueuedWrite<Input, Reply>,
        row: Row,
        context: Context,
      ) => Partial<Row> | false,
    ) =>
      transform(definition, (rows, write, context) =>
        rows.map(row => {
          const changes = row.id === idOf(write.input) && toChanges(write, row, context);
          return changes ? mark({...row, ...changes}, write) : row;
        }),
      ),
    remove: <Input, Reply>(definition: Definition<Input, Reply>, idOf: (input: Input) => string) =>
      transform(definition, (rows, {input}) => rows.filter(({id}) => id !== idOf(input))),
    /** Applies the rule to a write that needs attention too, so that its row can be corrected. */
    evenIfFailed: (rule: Rule<Row, Context>) => ({...rule, isShownIfFailed: true}),
  };
};

/** Declares how queued writes change a list. They are applied in order, and never enter the cache. */
export const definePending = <Row extends object, Context = void>(
  define: (builder: ReturnType<typeof createRuleBuilder<Row, Context>>) => Rule<Row, Context>[],
) => {
  const rules = define(createRuleBuilder());
  const rulesFor = (write: QueuedWrite) =>
    rules.filter(
      rule => rule.kind === write.kind && (rule.isShownIfFailed || !needsAttention(write)),
    );

  return {
    selectWrites: createWritesSelector(write => rulesFor(write).length > 0),
    apply: (
      stored: readonly Row[],
      writes: readonly QueuedWrite[],
      context: Context,
    ): readonly MaybeUnsent<Row>[] =>
      writes.reduce(
        (before, write) =>
          rulesFor(write).reduce((rows, rule) => rule.apply(rows, write, context), before),
        stored,
      ),
  };
};
