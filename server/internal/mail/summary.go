package mail

import (
	"slices"
	"time"
)

// maxSummaryItems bounds the size of a summary. Further items are only counted.
const maxSummaryItems = 200

var summaryKinds = map[Kind]Kind{KindBlock: KindBlockSummary, KindDeletionWarning: KindDeletionWarningSummary}

// SummaryItem is one line of a summary: a blocked scaffold, or a deletion that affects a site.
type SummaryItem struct {
	SiteName      string    `json:"site_name"`
	ScaffoldLabel string    `json:"scaffold_label,omitempty"`
	Cause         string    `json:"cause,omitempty"`
	ActorName     string    `json:"actor_name,omitempty"`
	Deadline      time.Time `json:"deadline,omitzero"`
}

// GetSummaryKind returns the kind of mail that stands for several mails of kind k.
func (k Kind) GetSummaryKind() (summaryKind Kind, hasSummary bool) {
	summaryKind, hasSummary = summaryKinds[k]
	return summaryKind, hasSummary
}

// AddItems adds what source reports to the summary c, and skips the items that c already has.
func (c *Content) AddItems(source Content) {
	for _, item := range source.listSummaryItems() {
		if slices.Contains(c.Items, item) {
			continue
		}
		if len(c.Items) < maxSummaryItems {
			c.Items = append(c.Items, item)
		} else {
			c.OmittedItemCount++
		}
	}
}

func (c Content) listSummaryItems() (items []SummaryItem) {
	if c.Kind == KindDeletionWarning {
		return []SummaryItem{{SiteName: c.SiteName, ActorName: c.ActorName, Deadline: c.Deadline}}
	}
	for _, label := range c.ScaffoldLabels {
		items = append(items, SummaryItem{SiteName: c.SiteName, ScaffoldLabel: label, Cause: c.Cause})
	}
	return items
}
