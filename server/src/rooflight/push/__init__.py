"""Sends push notifications through APNs and FCM."""
