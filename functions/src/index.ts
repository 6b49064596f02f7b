import { improveText } from './ai/improveText';
import { eraseAccount } from './auth/accounts';
import { createSmtpSender } from './auth/senders';
import { createSignIn } from './auth/signIn';
import { copyToDrive } from './drive/copy';
import { listFolders, pickFolder } from './drive/folders';
import { driveOAuth } from './drive/oauth';
import { answerDeletionNotice } from './ebay/deletionNotice';
import { readCategoryRules, readPolicies, searchListings, suggestCategories } from './ebay/metadata';
import { ebayOAuth } from './ebay/oauth';
import { publishItem } from './ebay/publish';
import { isEbayConfigured } from './ebay/settings';
import { lookUpCodes } from './lookup/lookUpCodes';
import { beginConnection, endConnection, finishConnection, forwardToApp } from './oauth/connections';
import { endpoint, openCall, ownerCall } from './platform/calls';

const signIn = createSignIn({ mail: createSmtpSender() });
const providers = { ebay: ebayOAuth, drive: driveOAuth };

export const requestCode = openCall('requestCode', signIn.requestCode);
export const verifyCode = openCall('verifyCode', signIn.verifyCode);
export const deleteAccount = ownerCall(
  'deleteAccount',
  (_, caller) => eraseAccount(caller, Object.values(providers)),
  540,
);
export const listFeatures = ownerCall('listFeatures', async () => ({ ebay: isEbayConfigured() }));

export const lookupCode = ownerCall('lookupCode', lookUpCodes);
export const aiImprove = ownerCall('aiImprove', improveText);

export const finishConnect = ownerCall('finishConnect', (request, { uid }) =>
  finishConnection(providers, uid, request),
);
export const disconnect = ownerCall('disconnect', ({ provider }, { uid }) =>
  endConnection(providers[provider], uid),
);

export const ebayConnect = ownerCall('ebayConnect', ({ returnUrl }, { uid }) =>
  beginConnection(ebayOAuth, uid, returnUrl),
);
export const ebayCallback = endpoint(forwardToApp);
export const ebayListings = ownerCall('ebayListings', searchListings);
export const ebayCategories = ownerCall('ebayCategories', suggestCategories);
export const ebayCategoryRules = ownerCall('ebayCategoryRules', readCategoryRules);
export const ebayPolicies = ownerCall('ebayPolicies', readPolicies);
export const ebayPublish = ownerCall('ebayPublish', publishItem, 120);
export const ebayAccountDeletion = endpoint(answerDeletionNotice);

export const driveConnect = ownerCall('driveConnect', ({ returnUrl }, { uid }) =>
  beginConnection(driveOAuth, uid, returnUrl),
);
export const driveCallback = endpoint(forwardToApp);
export const driveFolders = ownerCall('driveFolders', listFolders);
export const drivePickFolder = ownerCall('drivePickFolder', pickFolder);
export const driveCopy = ownerCall('driveCopy', copyToDrive);
