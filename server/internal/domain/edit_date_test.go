package domain_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"standfest/server/internal/calendar"
	"standfest/server/internal/domain"
)

func TestEditDateLiesInTheThreeMonthsBeforeArrival(t *testing.T) {
	receivedAt := time.Date(2027, time.April, 11, 12, 0, 0, 0, time.UTC)
	for editedOn, expected := range map[calendar.Date]calendar.Date{
		"2027-04-12": "2027-04-11",
		"2027-04-08": "2027-04-08",
		"2027-01-11": "2027-01-11",
		"1970-01-01": "2027-01-11",
	} {
		require.Equal(t, expected, domain.ResolveEditDate(&editedOn, receivedAt))
	}
}
