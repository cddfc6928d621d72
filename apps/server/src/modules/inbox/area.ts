import { buyerThreadApi, savedReplyApi, threadApi } from '@seller-console/domain/inbox';
import type { Area } from '../../platform/area';
import { sellerById, sellerOwning, type SellerContext } from '../../platform/seller-scope';
import { auditThreads } from './audit';
import { countThreads } from './counts';
import { listMessages, listThreads } from './listing';
import { markAnswered, markRead, markUnread } from './marking';
import { createSavedReply, listSavedReplies, removeSavedReply, updateSavedReply } from './saved-replies';
import { receiveFromBuyer, sendReply } from './sending';
import { listenToClient } from './socket';
import { openForOrder, startFromBuyer } from './starting';
import { lockThread, readThreadDetail } from './threads';

export const inboxArea: Area = {
  routes(router, { db }) {
    router.read(threadApi.list, (scope, { query }) => listThreads(scope, query));
    router.read(threadApi.counts, countThreads);
    router.read(threadApi.get, (scope, { params }) => readThreadDetail(scope, params.id));
    router.read(threadApi.messages, (scope, { params, query }) => listMessages(scope, params.id, query));
    router.write(threadApi.openForOrder, (tx, { body }) => openForOrder(tx, body.orderId));
    router.write(threadApi.reply, (tx, { params, body }) => sendReply(tx, params.id, body));
    router.write(threadApi.markRead, (tx, { params, body }) => markRead(tx, params.id, body.upToSeq));
    router.write(threadApi.markUnread, (tx, { params }) => markUnread(tx, params.id));
    router.write(threadApi.markAnswered, (tx, { params, body }) => markAnswered(tx, params.id, body.upToSeq));

    router.read(savedReplyApi.list, listSavedReplies);
    router.write(savedReplyApi.create, (tx, { body }) => createSavedReply(tx, body));
    router.write(savedReplyApi.update, (tx, { params, body }) => updateSavedReply(tx, params.id, body));
    router.write(savedReplyApi.remove, (tx, { params }) => removeSavedReply(tx, params.id));

    const sellerOf = (threadId: string): Promise<SellerContext> =>
      sellerOwning(db, 'threads', threadId, 'thread');
    router.handle(buyerThreadApi.start, async (call) =>
      call.write((tx) => startFromBuyer(tx, call.body), await sellerById(db, call.body.sellerId)),
    );
    router.handle(buyerThreadApi.messages, async ({ params, query }) =>
      listMessages({ db, seller: await sellerOf(params.id) }, params.id, query),
    );
    router.handle(buyerThreadApi.send, async (call) => {
      const { id } = call.params;
      return call.write(
        async (tx) => (await receiveFromBuyer(tx, await lockThread(tx, id), call.body)).message,
        await sellerOf(id),
      );
    });
  },
  onSocket: listenToClient,
  audit: auditThreads,
};
