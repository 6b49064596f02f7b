rules_version = '2';

// Whatever is not matched here is closed to every client: tokens, sign-in codes, OAuth states, usage,
// rate limits and caches. docs/security.md explains the rest.
service cloud.firestore {
  match /databases/{database}/documents {
    function text(value, max) { return value is string && value.size() <= max; }
    function label(value) { return text(value, 60) && value != ''; }
    function whole(value, min, max) { return value is int && value >= min && value <= max; }
    function maybeText(value, max) { return value == null || (value is string && value.size() <= max); }
    function maybeWhole(value, max) { return value == null || whole(value, 0, max); }
    function maybeTime(value) { return value == null || value is int; }
    function maybeCategory(value) { return value == null || value.matches('[0-9]{1,10}'); }
    function isId(value) { return value.matches('[A-Za-z0-9-]{1,64}'); }

    function validSettings(d) {
      return (d.defaultPatternId == null || isId(d.defaultPatternId))
        && d.defaultCondition in [null, 'new', 'open_box', 'used', 'for_parts']
        && d.ebaySite in [null, 'US', 'UK', 'DE', 'AU', 'CA'];
    }

    function validColumnChoice(d) {
      return label(d.name) && d.columns is list && d.columns.size() <= 40 && d.separator in ['comma', 'semicolon'];
    }

    function validBatch(d) {
      return label(d.name) && maybeText(d.skuPrefix, 20) && maybeWhole(d.skuNext, 999999999)
        && maybeWhole(d.skuDigits, 9) && maybeCategory(d.categoryId) && maybeText(d.categoryName, 200)
        && maybeTime(d.lastExportAt);
    }

    function validItem(d) {
      return isId(d.batchId)
        && (d.code == null || d.code.matches('[0-9]{8,13}'))
        && d.codeType in [null, 'UPC_A', 'UPC_E', 'EAN_8', 'EAN_13', 'ISBN']
        && (d.fetched == null || d.fetched is map) && maybeText(d.rejectedCode, 13)
        && text(d.titleTemplate, 200) && maybeText(d.title, 80) && maybeText(d.description, 4000)
        && maybeText(d.name, 200) && maybeText(d.brand, 65) && maybeText(d.model, 65)
        && maybeText(d.size, 65) && maybeText(d.color, 65)
        && d.condition in ['new', 'open_box', 'used', 'for_parts'] && whole(d.quantity, 1, 99999)
        && maybeWhole(d.priceCents, 999999999) && d.currency.matches('[A-Z]{3}')
        && maybeText(d.sku, 50) && maybeText(d.notes, 2000) && maybeText(d.location, 60) && maybeText(d.consignor, 60)
        && maybeWhole(d.lowEstimateCents, 999999999) && maybeWhole(d.highEstimateCents, 999999999)
        && maybeCategory(d.categoryId) && maybeText(d.categoryName, 200) && maybeText(d.ebayConditionId, 10)
        && (d.specifics == null || (d.specifics is map && d.specifics.size() <= 45))
        && maybeWhole(d.weightGrams, 1000000) && maybeTime(d.exportedAt);
    }

    match /users/{uid} {
      // `provenEmail` is set by the server when a mailed code has been entered.
      function isOwner() {
        return request.auth.uid == uid && request.auth.token.provenEmail == request.auth.token.email;
      }

      function touched() {
        return resource == null
          ? request.resource.data.keys().toSet()
          : request.resource.data.diff(resource.data).affectedKeys();
      }

      function mediaKey() { return uid + '/[0-9a-f-]{36}[.]jpg'; }

      function validPhoto(d) {
        return isId(d.itemId) && d.position is int && whole(d.turns, 0, 3) && d.square is bool
          && d.key.matches(mediaKey()) && d.originalKey.matches(mediaKey())
          && (d.remoteKey == null || d.remoteKey.matches(mediaKey()));
      }

      function envelope() { return ['id', 'v', 'rev', 'deleted', 'applied', 'staleKeys', 'createdAt', 'updatedAt']; }

      function validEnvelope(d, id) {
        return d.id == id && isId(id) && d.v == 1 && d.rev is int && d.createdAt is int && d.updatedAt is int
          && d.applied is list && d.applied.size() <= 200
          && (d.staleKeys == [] || d.staleKeys.join(',').matches('(' + mediaKey() + ',?)+'));
      }

      // A tombstone has no content, and never comes back to life.
      function writesTombstone(d, id) {
        return d.deleted == true && isOwner() && d.keys().hasOnly(envelope()) && validEnvelope(d, id);
      }

      function writes(d, id, fields) {
        return d.deleted == false && (resource == null || !resource.data.deleted) && isOwner()
          && touched().hasOnly(envelope().concat(fields)) && validEnvelope(d, id);
      }

      // The server makes this document. Its owner may move only the counter, and not once it is being deleted.
      allow get: if isOwner();
      allow update: if isOwner() && touched().hasOnly(['rev', 'changed']) && !resource.data.get('closing', false)
        && request.resource.data.rev is int
        && request.resource.data.changed is map && request.resource.data.changed.size() <= 20;

      match /{records}/{id} {
        function ownerWritten() { return ['items', 'photos', 'productData', 'batches', 'settings', 'titlePatterns', 'columnChoices']; }
        allow read: if isOwner() && (records in ownerWritten() || records == 'connections');
        allow create, update: if writesTombstone(request.resource.data, id) && records in ownerWritten();
      }

      match /settings/{id} {
        allow create, update: if writes(request.resource.data, id, ['defaultPatternId', 'defaultCondition', 'ebaySite'])
          && validSettings(request.resource.data);
      }

      match /titlePatterns/{id} {
        allow create, update: if writes(request.resource.data, id, ['name', 'template'])
          && label(request.resource.data.name) && text(request.resource.data.template, 200);
      }

      match /columnChoices/{id} {
        allow create, update: if writes(request.resource.data, id, ['name', 'columns', 'separator'])
          && validColumnChoice(request.resource.data);
      }

      match /batches/{id} {
        allow create, update: if writes(request.resource.data, id,
            ['name', 'skuPrefix', 'skuNext', 'skuDigits', 'categoryId', 'categoryName', 'lastExportAt'])
          && validBatch(request.resource.data);
      }

      match /items/{id} {
        allow create, update: if writes(request.resource.data, id, [
            'batchId', 'code', 'codeType', 'fetched', 'rejectedCode', 'titleTemplate', 'title', 'description',
            'name', 'brand', 'model', 'size', 'color', 'condition', 'quantity', 'priceCents', 'currency', 'sku',
            'notes', 'location', 'consignor', 'lowEstimateCents', 'highEstimateCents', 'categoryId', 'categoryName',
            'ebayConditionId', 'specifics', 'weightGrams', 'exportedAt'])
          && validItem(request.resource.data);
      }

      match /photos/{id} {
        allow create, update: if writes(request.resource.data, id,
            ['itemId', 'position', 'key', 'remoteKey', 'originalKey', 'turns', 'square'])
          && validPhoto(request.resource.data);
      }

      match /productData/{id} {
        allow create, update: if writes(request.resource.data, id, ['product']) && request.resource.data.product is map;
      }
    }
  }
}
