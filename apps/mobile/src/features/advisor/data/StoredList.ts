import { type QueryClient, queryOptions } from '@tanstack/react-query';

import type { ApiClient, Page } from '@/api';
import { type AccountStorage, createSerialExecutor, type StoredFormat } from '@/storage';

import { type Identified, joinItems, mergeFirstPage } from './mergePages';

export interface ListDependencies {
  api: ApiClient;
  storage: AccountStorage;
  queryClient: QueryClient;
}

export interface ListDefinition<Item> {
  apiPath: string;
  fileName: string;
  format: StoredFormat<Page<Item>>;
  /** The field by which the server orders the list, newest first. */
  getSortKey: (item: Item) => string;
}

const runFileOperation = createSerialExecutor();

/** A paginated list of the API with a copy on the phone. Its state is in the query cache. */
export class StoredList<Item extends Identified> {
  /** Reads the phone's copy, which is null until a page has been downloaded. */
  readonly storedQuery;
  /** Merges the server's first page into the phone's copy. */
  readonly refreshQuery;

  constructor(
    private readonly dependencies: ListDependencies,
    private readonly definition: ListDefinition<Item>,
  ) {
    const { apiPath, fileName, format } = definition;
    this.storedQuery = queryOptions<Page<Item> | null>({
      queryKey: ['advisor', apiPath, 'stored'],
      queryFn: () => runFileOperation(() => dependencies.storage.readFile(fileName, format)),
      staleTime: Infinity,
    });
    this.refreshQuery = queryOptions({
      queryKey: ['advisor', apiPath, 'refresh'],
      queryFn: () => this.downloadFirstPage().then(() => null),
    });
  }

  readPage(): Promise<Page<Item> | null> {
    return this.dependencies.queryClient.ensureQueryData(this.storedQuery);
  }

  async downloadFirstPage(): Promise<void> {
    const stored = await this.readPage();
    const firstPage = await this.fetchPage(null);
    // A change that finished during the request may be missing from the response.
    if ((await this.readPage()) !== stored) return this.downloadFirstPage();
    this.savePage(mergeFirstPage(stored, firstPage, this.definition.getSortKey));
  }

  async downloadNextPage(): Promise<void> {
    const cursor = (await this.readPage())?.nextCursor;
    if (!cursor) return;
    const { results, nextCursor } = await this.fetchPage(cursor);
    const stored = await this.readPage();
    if (stored?.nextCursor !== cursor) return;
    this.savePage({ results: joinItems(stored.results, results), nextCursor });
  }

  async updateItems(update: (items: Item[]) => Item[]): Promise<void> {
    const stored = await this.readPage();
    this.savePage({
      results: update(stored?.results ?? []),
      nextCursor: stored?.nextCursor ?? null,
    });
  }

  removeFile(): Promise<void> {
    const { files } = this.dependencies.storage;
    return runFileOperation(() => files.removeFile(this.definition.fileName));
  }

  private async fetchPage(cursor: string | null): Promise<Page<Item>> {
    const { api } = this.dependencies;
    return (await api.get<Page<Item>>(this.definition.apiPath, { params: { cursor } })).data;
  }

  private savePage(page: Page<Item>): void {
    const { queryClient, storage } = this.dependencies;
    const { fileName, format } = this.definition;
    queryClient.setQueryData(this.storedQuery.queryKey, page);
    // The server holds the original, so a full disk costs only the offline copy.
    runFileOperation(() => storage.writeFile(fileName, format, page)).catch(() => undefined);
  }
}
