import type { BakeryStore, BakeryTransaction } from '../store/bakeryStore';
import { INITIAL_POSITION, type BakeryHead, type Commit } from '../store/changeLog';
import { PostgresBakeryReader, selectHead } from './bakeryReader';
import type { CommitNotifier } from './commitNotifier';
import { buildCommitStatement } from './commitStatement';
import type { Database, Transaction } from './database';
import { ParameterList } from './parameterList';
import type { Tables } from './rowTables';

class PostgresBakeryTransaction extends PostgresBakeryReader implements BakeryTransaction {
  constructor(
    protected override readonly connection: Transaction,
    tables: Tables,
    bakeryId: string,
    readonly head: BakeryHead
  ) {
    super(connection, tables, bakeryId);
  }

  async writeCommit(commit: Commit): Promise<void> {
    const parameters = new ParameterList(this.bakeryId);
    const statement = buildCommitStatement(this.tables, commit, parameters);
    await this.connection.startQuery(statement, parameters.values);
  }

  async deleteInvite(inviteId: string): Promise<boolean> {
    const deletedRows = await this.connection.query(
      'DELETE FROM invite WHERE bakery_id = $1 AND id = $2 RETURNING id',
      [this.bakeryId, inviteId]
    );
    return deletedRows.length > 0;
  }
}

export function createBakeryStore(
  database: Database,
  tables: Tables,
  notifier: CommitNotifier
): BakeryStore {
  return {
    async listBakeryIds() {
      const bakeries = await database.query<{ id: string }>('SELECT id FROM bakery ORDER BY id');
      return bakeries.map(({ id }) => id);
    },

    getReader: (bakeryId) => new PostgresBakeryReader(database, tables, bakeryId),

    readConsistently: (bakeryId, callback) =>
      database.runTransaction('consistentRead', (connection) =>
        callback(new PostgresBakeryReader(connection, tables, bakeryId))
      ),

    insertBakery: (bakeryId, epoch, firstCommit) =>
      database.runTransaction('readWrite', async (connection) => {
        const head = { epoch, position: INITIAL_POSITION };
        await connection.query(
          `INSERT INTO bakery_head (bakery_id, epoch, sequence, committed_at)
           VALUES ($1, $2, $3, $4)`,
          [bakeryId, epoch, head.position.sequence, head.position.committedAt]
        );
        const transaction = new PostgresBakeryTransaction(connection, tables, bakeryId, head);
        await transaction.writeCommit(firstCommit);
      }),

    async runTransaction(bakeryId, callback) {
      const result = await database.runTransaction('readWrite', async (connection) => {
        // The row lock makes sequences commit in order. With a database sequence, a reader could
        // pass a lower value that had not committed yet and never see it.
        const head = await selectHead(connection, bakeryId, 'FOR NO KEY UPDATE');
        return callback(new PostgresBakeryTransaction(connection, tables, bakeryId, head));
      });
      notifier.publishCommit(bakeryId);
      return result;
    },

    waitForCommit: (bakeryId, signal) => notifier.waitForCommit(bakeryId, signal),
  };
}
