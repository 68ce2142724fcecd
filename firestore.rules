rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    match /cities/{cityId} {
      allow read: if true;
    }

    match /businesses/{businessId} {
      allow read: if resource.data.hidden == false || request.auth.uid in resource.data.ownerIds;
    }

    match /users/{userId} {
      allow get: if request.auth.uid == userId;
    }
  }
}
