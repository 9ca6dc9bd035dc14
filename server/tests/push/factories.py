from rooflight.push.sender import PushMessage, PushPlatform


def build_message(**overrides):
    defaults = {
        "token": "device-token",
        "platform": PushPlatform.IOS,
        "title": "New ticket",
        "body": "Fire hydrant, $115",
        "data": {"alertId": "alert-1"},
        "collapse_id": "push-1",
    }
    return PushMessage(**defaults | overrides)
