"""The push outbox and its delivery through APNs and FCM."""
