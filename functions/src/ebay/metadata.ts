import { z } from 'zod';
import type { EbaySite } from '../../../src/types/ebay';
import { Fault } from '../../../src/types/fault';
import { centsOf } from '../lookup/cleanProduct';
import { asSeller } from '../oauth/tokens';
import type { OwnerHandler } from '../platform/calls';
import { DAY_MS } from '../platform/firebase';
import { requireAllowance } from '../platform/limits';
import { countSetting } from '../platform/settings';
import { cached } from './cache';
import { asApp, ebayOAuth } from './oauth';
import { callRest, EbayRefusal, marketplaceOf } from './rest';

const NOT_OPTED_IN = 20403;
const TAXONOMY = '/commerce/taxonomy/v1';
const MOST_VALUES = { listed: 2000, suggested: 30 };

/** eBay leaves a list out when it is empty. */
const listOf = <T extends z.ZodRawShape>(shape: T) => z.array(z.object(shape)).default([]);

const spend = (uid: string, calls: number) =>
  requireAllowance(uid, 'ebay', calls, countSetting('EBAY_DAILY_ALLOWANCE', 2000));

async function treePath(token: string, site: EbaySite): Promise<string> {
  const { categoryTreeId } = await cached(`tree ${site}`, DAY_MS, () =>
    callRest(z.object({ categoryTreeId: z.string() }), {
      token,
      site,
      path: `${TAXONOMY}/get_default_category_tree_id`,
      query: { marketplace_id: marketplaceOf(site) },
    }),
  );
  return `${TAXONOMY}/category_tree/${categoryTreeId}`;
}

const listingsSchema = z.object({
  itemSummaries: listOf({
    itemId: z.string(),
    title: z.string(),
    price: z.object({ value: z.string(), currency: z.string() }).optional(),
    condition: z.string().default(''),
    itemWebUrl: z.string(),
  }),
});

/** eBay's licence keeps these out of the cache and out of the price hint. */
export const searchListings: OwnerHandler<'ebayListings'> = async ({ site, code }, { uid }) => {
  await spend(uid, 1);
  const { itemSummaries } = await asApp((token) =>
    callRest(listingsSchema, {
      token,
      site,
      path: '/buy/browse/v1/item_summary/search',
      query: { gtin: code, limit: '20' },
    }),
  );
  return itemSummaries.flatMap(({ itemId, title, price, condition, itemWebUrl }) =>
    price
      ? {
          id: itemId,
          title,
          priceCents: centsOf(price.value),
          currency: price.currency,
          condition,
          url: itemWebUrl,
        }
      : [],
  );
};

const suggestionsSchema = z.object({
  categorySuggestions: listOf({
    category: z.object({ categoryId: z.string(), categoryName: z.string() }),
    categoryTreeNodeAncestors: listOf({ categoryName: z.string() }),
  }),
});

export const suggestCategories: OwnerHandler<'ebayCategories'> = async ({ site, queries }, { uid }) => {
  await spend(uid, queries.length);
  const replies = await asApp(async (token) => {
    const path = `${await treePath(token, site)}/get_category_suggestions`;
    return Promise.all(queries.map((q) => callRest(suggestionsSchema, { token, site, path, query: { q } })));
  });
  return replies.map(({ categorySuggestions }) =>
    categorySuggestions.slice(0, 6).map(({ category, categoryTreeNodeAncestors }) => ({
      id: category.categoryId,
      name: category.categoryName,
      path: categoryTreeNodeAncestors
        .map(({ categoryName }) => categoryName)
        .reverse()
        .join(' › '),
    })),
  );
};

const aspectsSchema = z.object({
  aspects: listOf({
    localizedAspectName: z.string(),
    aspectValues: listOf({ localizedValue: z.string() }),
    aspectConstraint: z.object({
      aspectRequired: z.boolean().default(false),
      aspectMode: z.string().optional(),
    }),
  }),
});

const conditionsSchema = z.object({
  itemConditionPolicies: listOf({
    itemConditions: listOf({ conditionId: z.string(), conditionDescription: z.string() }),
  }),
});

export const readCategoryRules: OwnerHandler<'ebayCategoryRules'> = ({ site, categoryId }, { uid }) =>
  cached(`rules ${site} ${categoryId}`, DAY_MS, async () => {
    await spend(uid, 2);
    const [{ aspects }, { itemConditionPolicies }] = await asSeller(
      ebayOAuth,
      uid,
      async ({ accessToken: token }) =>
        Promise.all([
          callRest(aspectsSchema, {
            token,
            site,
            path: `${await treePath(token, site)}/get_item_aspects_for_category`,
            query: { category_id: categoryId },
          }),
          callRest(conditionsSchema, {
            token,
            site,
            path: `/sell/metadata/v1/marketplace/${marketplaceOf(site)}/get_item_condition_policies`,
            query: { filter: `categoryIds:{${categoryId}}` },
          }),
        ]),
    ).catch((error: unknown) => {
      throw error instanceof EbayRefusal && error.status === 400 ? new Fault('bad_category') : error;
    });
    return {
      conditions: (itemConditionPolicies[0]?.itemConditions ?? []).map((condition) => ({
        id: condition.conditionId,
        name: condition.conditionDescription,
      })),
      aspects: aspects.map(
        ({
          localizedAspectName: name,
          aspectValues,
          aspectConstraint: { aspectRequired: required, aspectMode },
        }) => {
          const listedOnly = aspectMode === 'SELECTION_ONLY';
          const values = aspectValues
            .slice(0, listedOnly ? MOST_VALUES.listed : MOST_VALUES.suggested)
            .map((value) => value.localizedValue);
          return { name, required, listedOnly, values };
        },
      ),
    };
  });

const policySchema = z.looseObject({
  name: z.string(),
  categoryTypes: listOf({ name: z.string() }),
  shippingOptions: listOf({ costType: z.string().optional() }),
});

export const readPolicies: OwnerHandler<'ebayPolicies'> = ({ site }, { uid }) =>
  asSeller(ebayOAuth, uid, async ({ accessToken: token }) => {
    async function read(kind: 'fulfillment' | 'return' | 'payment') {
      const schema = z.object({ [`${kind}Policies`]: z.array(policySchema).default([]) });
      const reply = await callRest(schema, {
        token,
        site,
        path: `/sell/account/v1/${kind}_policy`,
        query: { marketplace_id: marketplaceOf(site) },
      }).catch((error: unknown) => {
        if (!(error instanceof EbayRefusal) || error.errorId !== NOT_OPTED_IN) throw error;
      });
      return (reply?.[`${kind}Policies`] ?? [])
        .filter(({ categoryTypes }) =>
          categoryTypes.some(({ name }) => name === 'ALL_EXCLUDING_MOTORS_VEHICLES'),
        )
        .map((policy) => ({
          id: String(policy[`${kind}PolicyId`]),
          name: policy.name,
          calculated: policy.shippingOptions.some(({ costType }) => costType === 'CALCULATED'),
        }));
    }
    const [shipping, returns, payment] = await Promise.all([
      read('fulfillment'),
      read('return'),
      read('payment'),
    ]);
    return { shipping, returns, payment };
  });
