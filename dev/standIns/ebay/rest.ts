import { Router } from 'express';
import { productWithCode } from '../../samples/products';
import type { Grants } from '../grants';
import { guard, refuse } from './guard';
import { CATEGORIES, POLICIES, SITES } from './marketplace';

const TREE = '/api/commerce/taxonomy/v1/category_tree/:tree';

/** Identity, Browse, Taxonomy, Metadata and Account. A seller whose name starts with "new" has no business policies. */
export function restApis(grants: Grants): Router {
  return Router()
    .get('/apiz/commerce/identity/v1/user/', guard(grants, '/commerce.identity.readonly'), (_, response) =>
      response.json({ userId: `id-${response.locals.user}`, username: response.locals.user }),
    )
    .get('/api/buy/browse/v1/item_summary/search', guard(grants), (request, response) => {
      const product = productWithCode(String(request.query.gtin));
      const itemSummaries =
        product &&
        (
          [
            ['Used', 0.55],
            ['Open box', 0.7],
            ['New', 0.95],
          ] as const
        ).map(([condition, share], index) => ({
          itemId: `v1|${product.code}${index}|0`,
          title: `${product.brand} ${product.name}`,
          price: { value: ((product.cents * share) / 100).toFixed(2), currency: response.locals.currency },
          condition,
          itemWebUrl: `http://${request.host}/`,
        }));
      response.json({ total: itemSummaries?.length ?? 0, itemSummaries });
    })
    .get('/api/commerce/taxonomy/v1/get_default_category_tree_id', guard(grants), ({ query }, response) => {
      const site = SITES[String(query.marketplace_id)];
      return site
        ? response.json({ categoryTreeId: site.siteId })
        : refuse(response, 400, 62003, 'The marketplace id is not valid');
    })
    .get(`${TREE}/get_category_suggestions`, guard(grants), ({ query }, response) => {
      const categorySuggestions = Object.entries(CATEGORIES)
        .filter(([, { words }]) => words.test(String(query.q)))
        .map(([categoryId, { name, parent }]) => ({
          category: { categoryId, categoryName: name },
          categoryTreeNodeAncestors: [{ categoryName: parent }],
        }));
      return categorySuggestions.length ? response.json({ categorySuggestions }) : response.sendStatus(204);
    })
    .get(`${TREE}/get_item_aspects_for_category`, guard(grants), ({ query }, response) => {
      const category = CATEGORIES[String(query.category_id)];
      if (!category) return refuse(response, 400, 62009, 'The category id must be a leaf category');
      const aspects = Object.entries({ ...category.required, 'Country of Origin': [] as string[] }).map(
        ([name, values]) => ({
          localizedAspectName: name,
          aspectValues: values.length ? values.map((localizedValue) => ({ localizedValue })) : undefined,
          aspectConstraint: {
            aspectRequired: name in category.required,
            aspectMode: values.length ? 'SELECTION_ONLY' : 'FREE_TEXT',
          },
        }),
      );
      response.json({ aspects });
    })
    .get(
      '/api/sell/metadata/v1/marketplace/:id/get_item_condition_policies',
      guard(grants),
      ({ query }, response) => {
        const categoryId = String(query.filter).match(/^categoryIds:\{(\d+)\}$/)?.[1] ?? '';
        const itemConditions = Object.entries(CATEGORIES[categoryId]?.conditions ?? {}).map(
          ([conditionId, conditionDescription]) => ({ conditionId, conditionDescription }),
        );
        return itemConditions.length
          ? response.json({ itemConditionPolicies: [{ categoryId, itemConditions }] })
          : response.sendStatus(204);
      },
    )
    .get(
      '/api/sell/account/v1/:resource',
      guard(grants, '/sell.account.readonly'),
      ({ params }, response) => {
        if (response.locals.user.startsWith('new'))
          return refuse(response, 400, 20403, 'User is not eligible for Business Policy.');
        const kind = params.resource!.replace('_policy', '') as keyof typeof POLICIES;
        const policies = POLICIES[kind].map(({ id, name, ...option }) => ({
          [`${kind}PolicyId`]: id,
          name,
          categoryTypes: [{ name: 'ALL_EXCLUDING_MOTORS_VEHICLES' }],
          shippingOptions: kind === 'fulfillment' ? [option] : undefined,
        }));
        response.json({ total: policies.length, [`${kind}Policies`]: policies });
      },
    );
}
