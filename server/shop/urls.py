from django.urls import path, register_converter

from shop.marketplace_ids import MarketplaceIdConverter
from shop.views import price_changes, price_rules, reply_suggestions, saved_searches, usage

register_converter(MarketplaceIdConverter, "marketplace_id")

urlpatterns = [
    path("price-changes/<uuid:id>/result", price_changes.PriceChangeReportView.as_view()),
    path("reply-permits/<uuid:id>", usage.ReplyPermitView.as_view()),
    path("saved-searches", saved_searches.SavedSearchListView.as_view()),
    path("saved-searches/claim", saved_searches.SearchClaimView.as_view()),
    path("saved-searches/<uuid:id>", saved_searches.SavedSearchView.as_view()),
    path("saved-searches/<uuid:id>/results", saved_searches.SearchResultsView.as_view()),
    path("shops/<marketplace_id:shop_id>/like-checks", price_rules.LikeCheckView.as_view()),
    path("shops/<marketplace_id:shop_id>/price-changes", price_changes.PriceChangeListView.as_view()),
    path("shops/<marketplace_id:shop_id>/price-rules", price_rules.PriceRuleListView.as_view()),
    path("shops/<marketplace_id:shop_id>/price-rules/<marketplace_id:listing_id>", price_rules.PriceRuleView.as_view()),
    path("shops/<marketplace_id:shop_id>/recent-reductions", price_changes.RecentReductionsView.as_view()),
    path("threads/suggest", reply_suggestions.ReplySuggestionView.as_view()),
    path("usage", usage.UsageView.as_view()),
]
