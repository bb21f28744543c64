"""Businesses, coupons and redemptions."""
