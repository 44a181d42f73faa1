package store

import (
	"cmp"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"standfest/server/api"
	"standfest/server/internal/domain"
)

const pageRowCount = 1000

// pageBoundaryQuery finds the range and version of the page's last row. It returns no row when all rows fit.
const pageBoundaryQuery = `
SELECT site.ordinality - 1 AS range_index, record.version
FROM unnest(@site_ids ::uuid[], @after_versions ::bigint[]) WITH ORDINALITY site (id, after_version), LATERAL (
  (SELECT version FROM scaffolds WHERE site_id = site.id AND version > site.after_version ORDER BY version LIMIT @row_count)
  UNION ALL
  (SELECT version FROM inspections WHERE site_id = site.id AND version > site.after_version ORDER BY version LIMIT @row_count)
  UNION ALL
  (SELECT version FROM defects WHERE site_id = site.id AND version > site.after_version ORDER BY version LIMIT @row_count)
  UNION ALL
  (SELECT version FROM scaffold_events WHERE site_id = site.id AND version > site.after_version ORDER BY version LIMIT @row_count)
) record
ORDER BY site.ordinality, record.version OFFSET @row_count - 1 LIMIT 1`

// versionRange selects the rows of a site with afterVersion < version <= lastVersion.
type versionRange struct {
	siteID       uuid.UUID
	afterVersion int64
	lastVersion  int64
}

type pagePlan struct {
	cursor            domain.Cursor
	hasMore           bool
	removedSiteIDs    []uuid.UUID
	changedSiteRowIDs []uuid.UUID
	progress          []api.SiteProgress
	ranges            []versionRange
}

// planPage decides which versions of which sites the page after since holds.
func planPage(db *gorm.DB, userID uuid.UUID, since domain.Cursor) (pagePlan, error) {
	plan := pagePlan{
		cursor:         domain.Cursor{SiteVersions: map[uuid.UUID]int64{}},
		removedSiteIDs: []uuid.UUID{},
		progress:       []api.SiteProgress{},
	}
	if err := db.Raw("SELECT epoch FROM sync_epochs").Row().Scan(&plan.cursor.Epoch); err != nil {
		return plan, fmt.Errorf("load sync epoch: %w", err)
	}
	if since.Epoch != plan.cursor.Epoch {
		since = domain.Cursor{}
	}
	pending, err := plan.compareSites(db, userID, since)
	if err != nil || len(pending) == 0 {
		return plan, err
	}
	if plan.ranges, err = limitToPage(db, pending); err != nil {
		return plan, err
	}
	for _, included := range plan.ranges {
		plan.cursor.SiteVersions[included.siteID] = included.lastVersion
	}
	for _, site := range pending {
		pulledVersion := plan.cursor.SiteVersions[site.siteID]
		plan.progress = append(plan.progress, api.SiteProgress{SiteID: site.siteID, PulledVersion: pulledVersion, CurrentVersion: site.lastVersion})
		plan.hasMore = plan.hasMore || pulledVersion < site.lastVersion
	}
	return plan, nil
}

// compareSites records the user's current and removed sites in the plan, and returns what since lacks of each.
func (plan *pagePlan) compareSites(db *gorm.DB, userID uuid.UUID, since domain.Cursor) ([]versionRange, error) {
	var sites []struct {
		ID          uuid.UUID
		SyncVersion int64
		Version     int64
	}
	err := db.Raw("SELECT id, sync_version, version FROM sites JOIN site_members ON site_id = id WHERE user_id = ? ORDER BY id", userID).
		Scan(&sites).Error
	if err != nil {
		return nil, fmt.Errorf("list sites of user %s: %w", userID, err)
	}
	var pending []versionRange
	for _, site := range sites {
		pulledVersion := since.SiteVersions[site.ID]
		if pulledVersion > site.SyncVersion {
			// This database never issued that version, so nothing that the phone has of the site can be trusted.
			pulledVersion = 0
		}
		plan.cursor.SiteVersions[site.ID] = pulledVersion
		if pulledVersion < site.SyncVersion {
			pending = append(pending, versionRange{site.ID, pulledVersion, site.SyncVersion})
		}
		if pulledVersion < site.Version {
			plan.changedSiteRowIDs = append(plan.changedSiteRowIDs, site.ID)
		}
	}
	for siteID := range since.SiteVersions {
		if _, isMember := plan.cursor.SiteVersions[siteID]; !isMember {
			plan.removedSiteIDs = append(plan.removedSiteIDs, siteID)
		}
	}
	// The smallest backlog goes first, so that a new block does not wait behind another site's first download.
	slices.SortStableFunc(pending, func(left, right versionRange) int {
		return cmp.Compare(left.lastVersion-left.afterVersion, right.lastVersion-right.afterVersion)
	})
	return pending, nil
}

// limitToPage cuts pending after the version that holds the page's last row.
func limitToPage(db *gorm.DB, pending []versionRange) ([]versionRange, error) {
	var boundaries []struct {
		RangeIndex int
		Version    int64
	}
	siteIDs, afterVersions, _ := formatRanges(pending)
	arguments := map[string]any{"site_ids": siteIDs, "after_versions": afterVersions, "row_count": pageRowCount}
	if err := db.Raw(pageBoundaryQuery, arguments).Scan(&boundaries).Error; err != nil {
		return nil, fmt.Errorf("find page boundary: %w", err)
	}
	if len(boundaries) == 0 {
		return pending, nil
	}
	included := slices.Clone(pending[:boundaries[0].RangeIndex+1])
	included[len(included)-1].lastVersion = boundaries[0].Version
	return included, nil
}

func formatRanges(ranges []versionRange) (siteIDs, afterVersions, lastVersions string) {
	ids, after, last := make([]uuid.UUID, len(ranges)), make([]int64, len(ranges)), make([]int64, len(ranges))
	for index, current := range ranges {
		ids[index], after[index], last[index] = current.siteID, current.afterVersion, current.lastVersion
	}
	return formatArray(ids), formatArray(after), formatArray(last)
}
