import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import mongoose, { type Model } from 'mongoose';
import { type Row, TABLE_NAMES } from '@/models/rows';
import { mongoCounters } from './counters';
import {
  type Columns,
  fromColumns,
  type Store,
  type Stored,
  type Table,
  tablesFrom,
  toColumns,
  UNKNOWN_SPACE,
} from './store';

type Entry = Omit<Columns, 'id'> & { readonly _id: string; readonly body: string };

const DUPLICATE_KEY = 11_000;
const CONNECT_LIMIT_MS = 5_000;

const entrySchema = new mongoose.Schema<Entry>(
  { _id: String, ownerId: String, dueAt: Number, revision: String, fields: String, body: String },
  { versionKey: false },
)
  .index({ ownerId: 1, _id: 1 })
  .index({ dueAt: 1 });

const rowOf = (entry: Entry): Stored<Row> => fromColumns({ ...entry, id: entry._id });

function openTable(entries: Model<Entry>): Table<Row> {
  const list = async (filter: object, order: string, limit: number): Promise<Stored<Row>[]> =>
    (await entries.find(filter).select('-body').sort(order).limit(limit).lean()).map(rowOf);
  return {
    async get(id) {
      const found = await entries.findById(id).select('-body').lean();
      return found ? rowOf(found) : undefined;
    },
    async getWithBody(id) {
      const found = await entries.findById(id).lean();
      return found ? { ...rowOf(found), body: found.body } : undefined;
    },
    async insert(row, body = '') {
      const { id, ...columns } = toColumns(row);
      try {
        await entries.create({ _id: id, ...columns, body });
        return true;
      } catch (error) {
        if (error instanceof mongoose.mongo.MongoServerError && error.code === DUPLICATE_KEY) return false;
        throw error;
      }
    },
    async replace(row, revision, body) {
      const { id, ...columns } = toColumns(row);
      return (await entries.updateOne({ _id: id, revision }, { $set: { ...columns, body } })).matchedCount === 1;
    },
    remove: async (id) => void (await entries.deleteOne({ _id: id })),
    ownedBy: (ownerId, limit, afterId = '') => list({ ownerId, _id: { $gt: afterId } }, '_id', limit),
    dueBy: (timeMs, limit) => list({ dueAt: { $lte: timeMs } }, 'dueAt', limit),
  };
}

export async function openMongo(uri: string): Promise<Store> {
  const connection = await mongoose
    .createConnection(uri, {
      serverSelectionTimeoutMS: CONNECT_LIMIT_MS,
      readPreference: 'primary',
      writeConcern: { w: 'majority', journal: true },
    })
    .asPromise();
  const models = TABLE_NAMES.map((name) => connection.model(name, entrySchema, name));
  await Promise.all(models.map((model) => model.init()));

  const db = connection.getClient().db(connection.name);
  // A count is not worth a wait for the journal.
  const counters = await mongoCounters({
    collection: (name: string) => db.collection(name, { writeConcern: { w: 1 } }),
  });
  const bucket = new mongoose.mongo.GridFSBucket(db);
  const files = db.collection<{ _id: string }>('fs.files');
  // GridFS takes an id of any type, although its declarations name only ObjectId.
  const fileId = (id: string): mongoose.mongo.ObjectId => id as unknown as mongoose.mongo.ObjectId;
  return {
    ...tablesFrom((name) => openTable(connection.model<Entry>(name))),
    counters,
    writeFile: (id, bytes) =>
      pipeline(Readable.from([Buffer.from(bytes)]), bucket.openUploadStreamWithId(fileId(id), id)),
    readFile: async (id) =>
      (await files.findOne({ _id: id })) ? buffer(bucket.openDownloadStream(fileId(id))) : undefined,
    // The bucket's own delete throws for a file that is gone or was only half written.
    async removeFile(id) {
      await files.deleteOne({ _id: id });
      await db.collection('fs.chunks').deleteMany({ files_id: id });
    },
    erase: async (ownerId) => void (await Promise.all(models.map((model) => model.deleteMany({ ownerId })))),
    async diskSpace() {
      // A hosted database may keep these figures to itself.
      const { fsTotalSize, fsUsedSize } = await db.stats().catch((error) => {
        if (error instanceof mongoose.mongo.MongoServerError) return {} as Record<string, undefined>;
        throw error;
      });
      return fsTotalSize > 0 ? { freeBytes: fsTotalSize - fsUsedSize, totalBytes: fsTotalSize } : UNKNOWN_SPACE;
    },
    async testWrite() {
      await db
        .collection<{ _id: string }>('health')
        .updateOne({ _id: 'test' }, { $currentDate: { at: true } }, { upsert: true });
    },
    // MongoDB removes expired counters by itself.
    maintain: async () => undefined,
    close: () => connection.close(),
  };
}
