#!/usr/bin/env python
import os
import sys

from django.core.management import execute_from_command_line

from crispin.realtime.events import flush_events

if __name__ == "__main__":
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
    execute_from_command_line(sys.argv)
    flush_events()
