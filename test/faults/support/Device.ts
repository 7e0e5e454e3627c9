import { createSessionToken } from '../../../functions/src/signIn/accounts';
import { listDisplayedMessages, mergeNewestPage, mergeOlderPage } from '../../../models/messageHistory';
import { listQueuedWrites } from '../../../models/writes';

import { createMemoryStorage } from './createMemoryStorage';
import { FaultProxy } from './FaultProxy';
import { loadAppModules } from './loadAppModules';
import { waitUntil } from './waitUntil';

/** A member's phone with one conversation open. Only its storage survives a restart of the app. */
export class Device {
  proxy = new FaultProxy();
  storage = createMemoryStorage();

  constructor(memberId, conversationId) {
    this.memberId = memberId;
    this.conversationId = conversationId;
  }

  async powerOn() {
    this.firestorePort = await this.proxy.startListening();
    await this.startApp();
  }

  async powerOff() {
    await this.killApp();
    await this.proxy.stopListening();
  }

  async startApp() {
    this.proxy.clearFaults();
    this.app = loadAppModules(this.storage);
    this.app.setBackend(this.app.createEmulatorBackend(this.firestorePort));
    await this.signIn(this.memberId);
    await waitUntil(() => this.history);
  }

  /** The connections close first, because a killed process sends nothing more. */
  async killApp() {
    this.proxy.cutConnections();
    this.outbox.close();
    this.unsubscribe();
    await this.app.deleteApp(this.app.getBackend().firestore.app);
  }

  async restartApp() {
    await this.killApp();
    await this.startApp();
  }

  async restoreConnection() {
    this.proxy.clearFaults();
    await this.app.reconnectFirestore();
  }

  async signIn(memberId) {
    await this.app.startAuthSession(await createSessionToken(memberId));
    this.memberId = memberId;
    this.entries = [];
    this.history = null;
    this.outbox = new this.app.Outbox(memberId, { onChange: (entries) => (this.entries = entries) });
    this.unsubscribe = this.app.watchNewestMessages(this.conversationId, {
      onValue: (page) => (this.history = this.history ? mergeNewestPage(this.history, page) : page),
      onError(error) {
        throw error;
      },
    });
  }

  async signOut() {
    this.unsubscribe();
    await Promise.all([this.outbox.closeAndErase(), this.app.endAuthSession()]);
  }

  queueMessage(text, attachments = {}) {
    const message = { conversationId: this.conversationId, senderId: this.memberId, text, ...attachments };
    return this.outbox.enqueue('message', this.app.buildMessageWrites(message));
  }

  async sendMessage(text) {
    await this.queueMessage(text);
    await this.waitForOutbox();
  }

  markReadThrough({ id, sentAt }) {
    const { conversationId, memberId } = this;
    return this.app.updateChatState({ conversationId, memberId }, { readThrough: { id, sentAt } });
  }

  listEntries(status) {
    return this.entries.filter((entry) => entry.status === status);
  }

  /** Returns what the chat screen shows, oldest first. */
  listBubbles() {
    const queued = listQueuedWrites(this.entries, `conversations/${this.conversationId}/messages`).map(
      ({ entry, fields }) => ({ ...fields, status: entry.status }),
    );
    const sources = { confirmed: this.history.messages, deleted: [], queued, otherReadThrough: null };
    return listDisplayedMessages(sources).reverse();
  }

  listBubbleTexts() {
    return this.listBubbles().map(({ text }) => text);
  }

  async loadAllOlderMessages() {
    while (this.history.hasOlder) {
      const cursor = this.history.messages.at(-1);
      const page = await this.app.fetchMessagesBefore(this.conversationId, cursor);
      this.history = mergeOlderPage(this.history, cursor, page);
    }
  }

  waitForOutbox() {
    return waitUntil(() => this.listEntries('pending').length === 0);
  }

  waitForConfirmedMessage(text) {
    return waitUntil(() => this.history.messages.some((message) => message.text === text));
  }
}
