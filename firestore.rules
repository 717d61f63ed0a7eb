rules_version = '2';

// Everything that is not allowed here is denied, and is left to the Cloud Functions.
// Limits repeat the constants in domain/; boundary tests keep the two equal.
service cloud.firestore {
  match /databases/{database}/documents {

    // Callers

    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return request.auth.uid == userId;
    }

    function getData(collectionName, id) {
      return get(/databases/$(database)/documents/$(collectionName)/$(id)).data;
    }

    // Fails for a signed-out caller and for a deleted user, whose token outlives the profile.
    function getProfile() {
      return getData('users', request.auth.uid);
    }

    function isStoreOwner(storeId) {
      return getProfile().storeId == storeId && !getProfile().isDeleting && storeId != null;
    }

    function isActiveUser(userId) {
      return isUser(userId) && !getProfile().isDeleting;
    }

    // Fields

    function changesOnly(fieldNames) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fieldNames);
    }

    function hasOnlyFields(fieldNames) {
      return request.resource.data.keys().hasOnly(fieldNames);
    }

    // The schemas count code points, whereas size() counts an emoji as two.
    function countCodePoints(text) {
      return text.replace('(?s).', '.').size();
    }

    // Removes what JavaScript's trim() does. The built-in one leaves non-ASCII spaces.
    function trimText(text) {
      return text.replace('^[\\t-\\r\\pZ\\x{FEFF}]+|[\\t-\\r\\pZ\\x{FEFF}]+$', '');
    }

    // Fails for a value that is not a string.
    function isText(value, minLength, maxLength) {
      return countCodePoints(value) <= maxLength && countCodePoints(trimText(value)) >= minLength;
    }

    function isInRange(value, minimum, maximum) {
      return value >= minimum && value <= maximum;
    }

    function isMediaUrl(value) {
      return isText(value, 1, 500);
    }

    function isOptionalMediaUrl(value) {
      return value == null || isMediaUrl(value);
    }

    function isOptionalPrice(value) {
      return value == null || isInRange(value, 0, 999999999);
    }

    function isCurrency(value) {
      return value.matches('[A-Z]{3}');
    }

    function isAvailability(value) {
      return value in ['in_stock', 'limited', 'out'];
    }

    // Users

    function isValidUser(user) {
      return isText(user.displayName, 1, 50)
        && user.locationMode in [null, 'device', 'manual']
        && (user.homeLat == null || isInRange(user.homeLat, -90, 90))
        && (user.homeLng == null || isInRange(user.homeLng, -180, 180))
        && (user.homeLabel == null || isText(user.homeLabel, 0, 100))
        && user.radiusKm in [1, 3, 5, 10, 25];
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isActiveUser(userId)
        && changesOnly(['displayName', 'locationMode', 'homeLat', 'homeLng', 'homeLabel', 'radiusKm'])
        && isValidUser(request.resource.data);
    }

    // Stores

    function isStoreVisible(store) {
      return store.status == 'active' && store.moderationStatus == 'visible';
    }

    function isValidStore(store) {
      return isText(store.name, 2, 60)
        && store.category in ['fashion', 'electronics', 'food', 'home_essentials',
          'professional_services', 'specific_products']
        && isText(store.description, 0, 500)
        && isText(store.address, 0, 200)
        && isInRange(store.lat, -90, 90)
        && isInRange(store.lng, -180, 180)
        && store.geohash.matches('[0-9b-hjkmnp-z]{10}')
        && (store.phone == null || store.phone.matches('[+][1-9][0-9]{6,14}'))
        && isText(store.hours, 0, 300)
        && isCurrency(store.currency)
        && isText(store.timeZone, 1, 64)
        && isOptionalMediaUrl(store.coverUrl)
        && store.status in ['active', 'hidden'];
    }

    match /stores/{storeId} {
      allow read: if isSignedIn() && isStoreVisible(resource.data);
      allow get: if isUser(resource.data.ownerId);
      allow update: if isStoreOwner(storeId)
        && changesOnly(['name', 'category', 'description', 'address', 'lat', 'lng', 'geohash',
          'phone', 'hours', 'currency', 'timeZone', 'coverUrl', 'status'])
        && isValidStore(request.resource.data);
    }

    // Products, offers and reels

    function isContentVisible(content) {
      return isSignedIn()
        && content.moderationStatus == 'visible'
        && isStoreVisible(getData('stores', content.storeId));
    }

    function isNewContent(id, content) {
      return id.matches('[A-Za-z0-9]{1,64}')
        && content.likeCount == 0
        && content.moderationStatus == 'visible'
        && content.moderationReason == null
        && content.createdAt == request.time;
    }

    function isOwnerWrite(content) {
      return isStoreOwner(content.storeId) && content.updatedAt == request.time;
    }

    function isValidImageList(urls) {
      return urls is list
        && urls.size() <= 5
        && (urls.size() < 1 || isMediaUrl(urls[0]))
        && (urls.size() < 2 || isMediaUrl(urls[1]))
        && (urls.size() < 3 || isMediaUrl(urls[2]))
        && (urls.size() < 4 || isMediaUrl(urls[3]))
        && (urls.size() < 5 || isMediaUrl(urls[4]));
    }

    function isValidSearchKeys(searchKeys) {
      return searchKeys.size() <= 120
        && searchKeys.keys().join('').size() <= 4000
        && searchKeys.values().hasOnly([true]);
    }

    function isValidProduct(product) {
      return isText(product.title, 1, 80)
        && isText(product.description, 0, 2000)
        && isOptionalPrice(product.price)
        && isCurrency(product.currency)
        && isValidImageList(product.imageUrls)
        && isAvailability(product.availability)
        && isValidSearchKeys(product.get('searchKeys', {}));
    }

    match /products/{productId} {
      allow get: if isContentVisible(resource.data);
      allow read, delete: if isStoreOwner(resource.data.storeId);
      allow create: if isOwnerWrite(request.resource.data)
        && hasOnlyFields(['storeId', 'title', 'description', 'price', 'currency', 'imageUrls',
          'availability', 'searchKeys', 'likeCount', 'moderationStatus', 'moderationReason',
          'createdAt', 'updatedAt'])
        && isNewContent(productId, request.resource.data)
        && isValidProduct(request.resource.data);
      allow update: if isOwnerWrite(request.resource.data)
        && changesOnly(['title', 'description', 'price', 'currency', 'imageUrls', 'availability',
          'searchKeys', 'updatedAt'])
        && isValidProduct(request.resource.data);
    }

    function isValidOffer(offer) {
      return isText(offer.title, 1, 80)
        && isText(offer.details, 0, 500)
        && isText(offer.discountText, 1, 24)
        && offer.startsAt is timestamp
        && offer.endsAt > offer.startsAt
        && isOptionalMediaUrl(offer.imageUrl);
    }

    match /offers/{offerId} {
      allow get: if isContentVisible(resource.data);
      allow read, delete: if isStoreOwner(resource.data.storeId);
      allow create: if isOwnerWrite(request.resource.data)
        && hasOnlyFields(['storeId', 'title', 'details', 'discountText', 'startsAt', 'endsAt',
          'imageUrl', 'likeCount', 'moderationStatus', 'moderationReason', 'createdAt',
          'updatedAt'])
        && isNewContent(offerId, request.resource.data)
        && isValidOffer(request.resource.data);
      allow update: if isOwnerWrite(request.resource.data)
        && changesOnly(['title', 'details', 'discountText', 'startsAt', 'endsAt', 'imageUrl',
          'updatedAt'])
        && isValidOffer(request.resource.data);
    }

    // An owner's write never gives a reel a video: only confirmReel makes one live.
    function isValidReel(reel) {
      return reel.videoUrl == null
        && isOptionalMediaUrl(reel.thumbUrl)
        && isText(reel.caption, 0, 200)
        && reel.kind in ['product', 'offer', 'update']
        && (reel.linkedListingId == null
          || reel.linkedListingId.matches('(product|offer)_[A-Za-z0-9]{1,64}'))
        && (reel.get('failureReason', null) == null || reel.failureReason.matches('[a-z_]{1,40}'));
    }

    function isReelStatusChange(before, after) {
      return (before.status in ['processing', 'failed'] && after.status in ['processing', 'failed'])
        || (after.status == 'removed' && after.thumbUrl == null);
    }

    match /reels/{reelId} {
      allow get: if resource.data.status == 'live' && isContentVisible(resource.data);
      allow read: if isStoreOwner(resource.data.storeId);
      allow create: if isOwnerWrite(request.resource.data)
        && hasOnlyFields(['storeId', 'videoUrl', 'thumbUrl', 'caption', 'kind', 'linkedListingId',
          'likeCount', 'status', 'failureReason', 'moderationStatus', 'moderationReason',
          'createdAt', 'updatedAt'])
        && isNewContent(reelId, request.resource.data)
        && request.resource.data.status == 'processing'
        && isValidReel(request.resource.data);
      allow update: if isOwnerWrite(request.resource.data)
        && changesOnly(['videoUrl', 'thumbUrl', 'caption', 'kind', 'linkedListingId', 'status',
          'failureReason', 'updatedAt'])
        && isReelStatusChange(resource.data, request.resource.data)
        && isValidReel(request.resource.data);
    }

    match /listings/{listingId} {
      allow read: if isSignedIn();
    }

    // Follows and reactions

    match /follows/{followId} {
      allow read: if isUser(resource.data.userId);
    }

    match /reactions/{reactionId} {
      allow read: if isUser(resource.data.userId);
    }

    // Requirements

    match /requirements/{requirementId} {
      allow read: if isUser(resource.data.userId);
    }

    match /inboxEntries/{entryId} {
      allow read: if isStoreOwner(resource.data.storeId);
      allow update: if isStoreOwner(resource.data.storeId)
        && changesOnly(['isDismissed'])
        && request.resource.data.isDismissed is bool;
    }

    function acceptsReply(requirement, storeId) {
      return requirement.status in ['open', 'answered']
        && request.time < requirement.expiresAt
        && requirement.moderationStatus == 'visible'
        && !(storeId in getData('users', requirement.userId).blockedStoreIds);
    }

    function isValidReply(replyId, reply) {
      let store = getData('stores', reply.storeId);
      return exists(/databases/$(database)/documents/inboxEntries/$(replyId))
        && acceptsReply(getData('requirements', reply.requirementId), reply.storeId)
        && isStoreVisible(store)
        && isText(reply.message, 1, 500)
        && isOptionalPrice(reply.price)
        && reply.currency == store.currency
        && isAvailability(reply.availability);
    }

    // A second reply has the same ID and a new createdAt, so it is an update that is denied.
    match /replies/{replyId} {
      allow read: if isStoreOwner(resource.data.storeId);
      allow read: if isUser(getData('requirements', resource.data.requirementId).userId);
      allow create: if isOwnerWrite(request.resource.data)
        && hasOnlyFields(['requirementId', 'storeId', 'message', 'price', 'currency',
          'availability', 'createdAt', 'updatedAt'])
        && replyId == request.resource.data.requirementId + '_' + request.resource.data.storeId
        && request.resource.data.createdAt == request.time
        && isValidReply(replyId, request.resource.data);
      allow update: if isOwnerWrite(request.resource.data)
        && changesOnly(['message', 'price', 'currency', 'availability', 'updatedAt'])
        && isValidReply(replyId, request.resource.data);
    }

    match /notifications/{notificationId} {
      allow read: if isUser(resource.data.userId);
      allow update: if isActiveUser(resource.data.userId)
        && changesOnly(['isRead'])
        && request.resource.data.isRead == true;
    }

    // Moderation

    function isModerator() {
      return request.auth.token.moderator == true && !getProfile().isDeleting;
    }

    match /reports/{reportId} {
      allow read: if isModerator() || isUser(resource.data.userId);
    }

    match /moderationCases/{caseId} {
      allow read: if isModerator();
    }

    // Bills

    match /bills/{billId} {
      allow read: if isUser(resource.data.userId) || isStoreOwner(resource.data.storeId);
    }

    match /spendingSummaries/{summaryId} {
      allow read: if isUser(resource.data.userId);
    }

    match /salesSummaries/{summaryId} {
      allow read: if isStoreOwner(resource.data.storeId);
    }

    match /insights/{insightId} {
      allow read: if isUser(resource.data.userId);
    }
  }
}
