import { randomUUID } from 'node:crypto';

import { chatEndpoints } from '@kelok/core';

/** The server's side of one thread, behind a test phone's fake API. Each change returns its event. */
export class FakeThread {
  id = randomUUID();
  peer = { id: randomUUID(), username: 'minh', avatarUrl: null };
  revision = 0;
  messages = [];
  readReceipts = [];
  sendRestriction = null;
  listing = null;

  constructor(phone) {
    this.self = { id: phone.accountRuntime.accountId, username: 'sari', avatarUrl: null };
    phone.api.setResponse(chatEndpoints.markRead);
    phone.api.setHandler(chatEndpoints.syncThread, ({ query }) => this.createSyncReply(query));
  }

  getSummary() {
    const lastMessage = this.messages[0] ?? null;
    const { id, peer, listing } = this;
    const lastMessageAt = lastMessage?.sentAt ?? null;
    return {
      id,
      kind: listing ? 'listing' : 'direct',
      peer,
      listing,
      lastMessage,
      lastMessageAt,
      unreadCount: 0,
      isMuted: false,
    };
  }

  createSyncReply({ afterRevision }) {
    const changed = this.messages.filter(({ revision }) => revision > (afterRevision ?? 0));
    const data = {
      thread: this.getSummary(),
      revision: this.revision,
      sendRestriction: this.sendRestriction,
      readReceipts: this.readReceipts,
      scope: afterRevision === undefined ? 'latest' : 'changes',
      messages: changed.filter(({ hidden }) => !hidden),
      removedMessageIds: changed.filter(({ hidden }) => hidden).map(({ id }) => id),
      nextCursor: null,
    };
    return { status: 200, data: JSON.stringify(data) };
  }

  addMessage(body, { sender = this.peer, ...fields } = {}) {
    const revision = ++this.revision;
    const message = {
      id: randomUUID(),
      threadId: this.id,
      sequence: revision,
      revision,
      senderId: sender.id,
      sender,
      body,
      photoUrl: null,
      offer: null,
      hidden: false,
      sentAt: new Date(Date.UTC(2027, 0, 3, 2, 0, revision)).toISOString(),
      ...fields,
    };
    this.messages = [message, ...this.messages];
    return { type: message.offer ? 'offer' : 'message', threadId: this.id, message };
  }

  addOffer() {
    return this.addMessage('', {
      offer: { amountMinor: 500_000, currency: 'VND', state: 'pending' },
    });
  }

  acceptOffer({ message }) {
    const accepted = this.changeMessage(message, {
      offer: { ...message.offer, state: 'accepted' },
    });
    return { type: 'offer_state', threadId: this.id, message: accepted };
  }

  removeMessage({ message }) {
    const { id: messageId, revision } = this.changeMessage(message, { hidden: true });
    return { type: 'message_removed', threadId: this.id, messageId, revision };
  }

  markReadByPeer() {
    this.readReceipts = [{ userId: this.peer.id, sequence: this.revision }];
    return { type: 'read', threadId: this.id, ...this.readReceipts[0] };
  }

  changeMessage(message, changes) {
    const changed = { ...message, ...changes, revision: ++this.revision };
    this.messages = this.messages.map((other) => (other.id === message.id ? changed : other));
    return changed;
  }
}
