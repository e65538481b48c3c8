import type { PurchaseProof } from '@forcella/core/api/premiumAccess';

/** The `PLAY_LICENSE_KEY` of the fake store. A server that has it accepts `FAKE_PURCHASE_PROOF`. */
export const FAKE_PLAY_LICENSE_KEY =
  'MIIBIjANBgkqhkiG9w0BAQEFAAOCAQ8AMIIBCgKCAQEAo0CpTFSS70mWRBrNGtilH87u845GYrB5+JKI+wl7+8mHHISEkWYTO5wW/UzxBInHA3STM8nDgHqoHTQJkESPuOck4027bSROVwHIKIBgZRhqFxmG/w9/IDCElLrEmOlj8Wb6yMalsdV7Efc3wciFLFZRMDskgEzkpFt4aYwFzYejesndZ2vAX+05mpUj62NN94grMIoRDOFF7Pmi983fK/j3JsW3wHiQCdP6n4sQihmyhd4aBBTg0lZOPKS7hr8mhNeDV394/ScurhNvCN5pRZtYb1JSXMiQnCMQCLJELa2jUEKtDRTdqiwRK/9MABBtptzY0T3zVLmLOkPR7+N63wIDAQAB';

export const FAKE_PURCHASE_PROOF: PurchaseProof = {
  store: 'googlePlay',
  data: '{"packageName":"app.forcella","productId":"app.forcella.pro","purchaseState":0}',
  signature:
    'e1cS3X2AGWX36DeeKIOj/a6/ci09LZAO9uxXhWRlwdqmvbNMaUOfHUKgrenRoOpUDBX90v1NgwePf6im32oG/UDGNNmZQT/4nfRJzCBTOA4iet1eFBZ36gfuDkqeFFnDAF58h6Az7awCVC0gRoVo4Rchn3yS+i7TxBJ+vTImcZiWEm/2vXOqTHUyC2nnNgUW3pR6KJVCPZPpy5xw2ppAsqq9JRVygQ31AwZUhdjmqftfWKCMu5mWZfAAjaxt5lqw8fCMaaQcXqavkYq7jx0tRJZ9MzecTU0yvYU/BxFPT0pzxnaPE+XrM1jCm1uhv2VACEa/Z6oTcuGgZK9aIQoG5A==',
};
