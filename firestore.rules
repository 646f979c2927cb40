rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // Whatever is not allowed here is denied: listing rooms, subcollections and other collections.
    match /rooms/{code} {
      function isHostOf(room) {
        return request.auth != null && room.hostDevice == request.auth.uid;
      }

      // The limits match positionSchema in packages/core/src/performance/live-set.ts.
      function isValidRoom(room) {
        let fields = ['hostDevice', 'currentItemId', 'scrollPos', 'transposeSemis', 'updatedAt'];
        return room.keys().hasAll(fields) && room.keys().hasOnly(fields)
          && room.currentItemId is string && room.currentItemId.size() <= 128
          && room.scrollPos is number && room.scrollPos >= 0 && room.scrollPos <= 10000
          && room.transposeSemis is int && room.transposeSemis >= -11 && room.transposeSemis <= 11
          && room.updatedAt == request.time;
      }

      allow get: if request.auth != null;
      allow create: if code.matches('^[2-9A-HJKMNP-Z]{6}$')
        && isHostOf(request.resource.data) && isValidRoom(request.resource.data);
      allow update: if isHostOf(resource.data)
        && isHostOf(request.resource.data) && isValidRoom(request.resource.data);
      allow delete: if isHostOf(resource.data);
    }
  }
}
