import { SaxesParser } from 'saxes';

export interface Element {
  name: string;
  text: string;
  attributes: Record<string, string>;
  children: Element[];
}

/** The children that each element may have, in the schema's order. */
const SCHEMA: Record<string, string> = {
  '': 'AddFixedPriceItemRequest',
  AddFixedPriceItemRequest: 'ErrorLanguage WarningLevel Item',
  Item: 'Country Currency Description ListingDuration ListingType Location PrimaryCategory ProductListingDetails Quantity Site StartPrice Title UUID SKU PostalCode PictureDetails ItemSpecifics ConditionID ConditionDescription SellerProfiles ShippingPackageDetails',
  PrimaryCategory: 'CategoryID',
  ProductListingDetails: 'IncludeStockPhotoURL ISBN UPC EAN IncludeeBayProductDetails',
  PictureDetails: 'PictureURL',
  ItemSpecifics: 'NameValueList',
  NameValueList: 'Name Value',
  SellerProfiles: 'SellerShippingProfile SellerReturnProfile SellerPaymentProfile',
  SellerShippingProfile: 'ShippingProfileID',
  SellerReturnProfile: 'ReturnProfileID',
  SellerPaymentProfile: 'PaymentProfileID',
  ShippingPackageDetails:
    'MeasurementUnit PackageDepth PackageLength PackageWidth ShippingPackage WeightMajor WeightMinor',
};

/** Every element of a request. Throws on malformed XML, and on an element that is unknown, empty or out of order. */
export function readRequest(xml: string): Element[] {
  const all: Element[] = [];
  const open: Element[] = [{ name: '', text: '', attributes: {}, children: [] }];
  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => {
    const parent = open.at(-1)!;
    const order = SCHEMA[parent.name]?.split(' ') ?? [];
    if (order.indexOf(name) < Math.max(0, order.indexOf(parent.children.at(-1)?.name ?? '')))
      throw new Error(`<${name}> does not belong here`);
    const element = { name, text: '', attributes, children: [] };
    for (const list of [all, open, parent.children]) list.push(element);
  });
  parser.on('text', (text) => (open.at(-1)!.text += text));
  parser.on('closetag', () => {
    const { name, text, children } = open.pop()!;
    if (!text && !children.length) throw new Error(`<${name}> is empty`);
  });
  parser.write(xml).close();
  return all;
}
