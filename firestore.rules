rules_version = '2';

// Everything that is not allowed here is denied. The server's Admin SDK bypasses these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isExamMode(value) {
      return value in [
        'general', 'academic', 'college', 'ielts_t1', 'ielts_t2', 'toefl_email',
        'toefl_discussion', 'toefl_ind', 'toefl_int', 'cambridge', 'pte', 'duolingo', 'gre', 'sat'
      ];
    }

    match /profiles/{userId} {
      allow get: if isOwner(userId);
      allow update: if isOwner(userId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['defaultMode'])
        && isExamMode(request.resource.data.defaultMode);

      match /ledger/{entryId} {
        allow read: if isOwner(userId);
      }
    }
  }
}
