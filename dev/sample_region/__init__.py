"""Generates an invented Alpine region as the three data files of a real one."""
