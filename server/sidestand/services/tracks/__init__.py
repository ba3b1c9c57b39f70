"""Turns stored positions into a track. `builder.build_track` lists the steps in order."""
