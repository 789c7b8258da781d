package postgres

import (
	"context"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"hoistline/server/internal/manual"
)

// SQLSTATE values. A class is the first two characters of a code.
const (
	codeUndefinedTable         = "42P01"
	classConnectionException   = "08"
	classInsufficientResources = "53"
	classOperatorIntervention  = "57"
)

// translateError wraps err in the domain error that describes it, if any does.
func translateError(err error) error {
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return manual.ErrNotFound
	case hasSQLStatePrefix(err, codeUndefinedTable):
		return fmt.Errorf("%w: the schema is missing, run the migrate command: %w", manual.ErrUnavailable, err)
	case isOutage(err):
		return fmt.Errorf("%w: %w", manual.ErrUnavailable, err)
	default:
		return err
	}
}

func isOutage(err error) bool {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isConnectError || isNetworkError ||
		hasSQLStatePrefix(err, classConnectionException, classInsufficientResources, classOperatorIntervention) ||
		errors.Is(err, context.DeadlineExceeded) ||
		errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, io.EOF) ||
		errors.Is(err, io.ErrUnexpectedEOF)
}

func hasSQLStatePrefix(err error, prefixes ...string) bool {
	serverError, isServerError := errors.AsType[*pgconn.PgError](err)
	return isServerError && slices.ContainsFunc(prefixes, func(prefix string) bool {
		return strings.HasPrefix(serverError.Code, prefix)
	})
}
