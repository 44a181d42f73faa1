package store

import (
	"bufio"
	"bytes"
	"context"
	"database/sql"
	"encoding/json"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"standfest/server/api"
	"standfest/server/internal/domain"
)

// pageHeader is the part of api.SyncPage that Go encodes. PostgreSQL encodes the records.
type pageHeader struct {
	Epoch          uuid.UUID          `json:"epoch"`
	Cursor         string             `json:"cursor"`
	HasMore        bool               `json:"has_more"`
	ServerTime     time.Time          `json:"server_time"`
	Profile        api.Profile        `json:"profile"`
	RemovedSiteIDs []uuid.UUID        `json:"removed_site_ids"`
	SiteProgress   []api.SiteProgress `json:"site_progress"`
}

var recordLists = []struct{ field, view string }{
	{"scaffolds", "scaffold_documents"},
	{"inspections", "inspection_documents"},
	{"defects", "defect_documents"},
	{"events", "event_documents"},
}

// The ORDER BY keeps the subquery a range scan of the (site_id, version) index, whatever the statistics say.
const recordQueryFormat = `
SELECT record.document FROM unnest(?::uuid[], ?::bigint[], ?::bigint[]) site (id, after_version, last_version), LATERAL (
  SELECT row_to_json(d) AS document FROM %s d
  WHERE d.site_id = site.id AND d.version > site.after_version AND d.version <= site.last_version ORDER BY d.version
) record`

// WriteSyncPage writes the JSON of the api.SyncPage that follows since. All of it comes from one snapshot.
func (s *Store) WriteSyncPage(ctx context.Context, destination io.Writer, userID uuid.UUID, since domain.Cursor) error {
	// A bufio.Writer keeps its first error, so only the last call needs a check.
	output := bufio.NewWriter(destination)
	return s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		plan, err := planPage(db, userID, since)
		if err != nil {
			return err
		}
		profile, err := loadProfile(db, userID)
		if err != nil {
			return err
		}
		header, err := json.Marshal(pageHeader{
			Epoch: plan.cursor.Epoch, Cursor: plan.cursor.Encode(), HasMore: plan.hasMore, ServerTime: s.clock.Now(ctx),
			Profile: profile, RemovedSiteIDs: plan.removedSiteIDs, SiteProgress: plan.progress,
		})
		if err != nil {
			return fmt.Errorf("encode sync page header: %w", err)
		}
		output.Write(bytes.TrimSuffix(header, []byte("}")))
		if err := writeRecordLists(db, output, plan); err != nil {
			return err
		}
		output.WriteByte('}')
		return output.Flush()
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}

func writeRecordLists(db *gorm.DB, output *bufio.Writer, plan pagePlan) error {
	if len(plan.progress) == 0 {
		output.WriteString(`,"sites":[],"scaffolds":[],"inspections":[],"defects":[],"events":[]`)
		return nil
	}
	sites := db.Raw("SELECT row_to_json(d) FROM site_documents d WHERE id = ANY(?::uuid[])", formatArray(plan.changedSiteRowIDs))
	if err := writeDocumentList(output, "sites", sites); err != nil {
		return err
	}
	siteIDs, afterVersions, lastVersions := formatRanges(plan.ranges)
	for _, list := range recordLists {
		records := db.Raw(fmt.Sprintf(recordQueryFormat, list.view), siteIDs, afterVersions, lastVersions)
		if err := writeDocumentList(output, list.field, records); err != nil {
			return err
		}
	}
	return nil
}

// writeDocumentList appends an object member that lists the JSON documents of query, without parsing them.
func writeDocumentList(output *bufio.Writer, field string, query *gorm.DB) error {
	rows, err := query.Rows()
	if err != nil {
		return fmt.Errorf("query %s: %w", field, err)
	}
	defer rows.Close()
	output.WriteString(`,"` + field + `":[`)
	var document sql.RawBytes
	for separator := ""; rows.Next(); separator = "," {
		if err := rows.Scan(&document); err != nil {
			return fmt.Errorf("scan %s: %w", field, err)
		}
		output.WriteString(separator)
		output.Write(document)
	}
	if err := rows.Err(); err != nil {
		return fmt.Errorf("read %s: %w", field, err)
	}
	return output.WriteByte(']')
}
