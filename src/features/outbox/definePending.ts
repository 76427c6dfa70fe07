import {createWritesSelector} from './outboxSlice';
import {needsAttention, type NewWrite, type QueuedWrite} from './write';

/** A row that may show a change which the server has not received. */
export type MaybeUnsent<Row> = Row & {isUnsent?: boolean};

type Definition<Input, Reply> = {kind: string} & ((input: Input) => NewWrite<Input, Reply>);

type Changes<Row> = Partial<Row> | false;
type Rows<Row> = readonly MaybeUnsent<Row>[];

type Rule<Row, Context> = {
  kind: string;
  apply: (rows: Rows<Row>, write: QueuedWrite, context: Context) => Rows<Row>;
  isShownIfFailed?: boolean;
};

const createRuleBuilder = <Row extends {id?: string}, Context>() => {
  const transform = <Input, Reply>(
    {kind}: Definition<Input, Reply>,
    apply: (rows: Rows<Row>, write: QueuedWrite<Input, Reply>, context: Context) => Rows<Row>,
  ) => ({kind, apply}) as Rule<Row, Context>;

  const mark = (row: Row, {status}: QueuedWrite) => ({...row, isUnsent: status !== 'sent'});

  return {
    /** For a change that the three below cannot express. It sets `isUnsent` itself. */
    transform,
    /** Puts rows first, unless the list has them already. */
    add: <Input, Reply>(
      definition: Definition<Input, Reply>,
      toRows: (write: QueuedWrite<Input, Reply>, context: Context) => Rows<Row>,
    ) =>
      transform(definition, (rows, write, context) => [
        ...toRows(write, context)
          .filter(({id}) => !rows.some(row => row.id === id))
          .map(row => mark(row, write))
          .reverse(),
        ...rows,
      ]),
    /** Changes each row for which the function does not return `false`. */
    update: <Input, Reply>(
      definition: Definition<Input, Reply>,
      toChanges: (write: QueuedWrite<Input, Reply>, row: Row, context: Context) => Changes<Row>,
    ) =>
      transform(definition, (rows, write, context) =>
        rows.map(row => {
          const changes = toChanges(write, row, context);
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
    apply: (stored: Rows<Row>, writes: readonly QueuedWrite[], context: Context) =>
      writes.reduce(
        (before, write) =>
          rulesFor(write).reduce((rows, rule) => rule.apply(rows, write, context), before),
        stored,
      ),
  };
};
