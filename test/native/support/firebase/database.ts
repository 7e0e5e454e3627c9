import type { QuerySpec } from '../../../../models/querySpec';

const OPERATORS = {
  '==': (actual, expected) => actual === expected,
  '>': (actual, expected) => actual > expected,
  '>=': (actual, expected) => actual >= expected,
  'array-contains': (actual, expected) => actual?.includes(expected),
};

function getField(document, fieldPath: string) {
  return fieldPath.split('.').reduce((value, key) => value?.[key], document);
}

function compareValues(a, b) {
  return Number(a > b) - Number(a < b);
}

/** Documents by path, with no security rules and no triggers. Those are tested on the emulators. */
class InMemoryDatabase {
  private documents = new Map();
  private listeners = new Set<() => void>();
  isConnected = true;

  reset(documents: Record<string, object>) {
    this.documents = new Map(Object.entries(documents));
    this.listeners.clear();
    this.isConnected = true;
  }

  getDocument(path: string) {
    const data = this.documents.get(path);
    return data ? { ...data, id: path.split('/').at(-1) } : null;
  }

  /** `null` deletes the document. */
  setDocument(path: string, data: object | null) {
    if (data) this.documents.set(path, data);
    else this.documents.delete(path);
    this.notifyListeners();
  }

  listDocuments(collectionPath: string) {
    return [...this.documents.keys()]
      .filter((path) => path.slice(0, path.lastIndexOf('/')) === collectionPath)
      .map((path) => this.getDocument(path));
  }

  runQuery({ path, filters, orderBy: [sortField, direction] = ['id', 'asc'] }: QuerySpec) {
    const documents = this.listDocuments(path)
      .filter((document) =>
        filters.every(([field, operator, value]) => OPERATORS[operator](getField(document, field), value)),
      )
      .sort((a, b) => compareValues(a[sortField], b[sortField]) || compareValues(a.id, b.id));
    return direction === 'asc' ? documents : documents.reverse();
  }

  /** `listener` runs after each change and each reconnection, and never while disconnected. */
  addListener(listener: () => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    this.notifyListeners();
  }

  private notifyListeners() {
    if (this.isConnected) this.listeners.forEach((listener) => listener());
  }
}

export const database = new InMemoryDatabase();
